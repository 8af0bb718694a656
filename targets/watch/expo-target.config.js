const defaults = require('../defaults');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  ...defaults(config),
  type: 'watch',
  name: 'AdvisorWatch',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  frameworks: ['SwiftUI', 'WatchConnectivity', 'WatchKit', 'WidgetKit', 'WorkoutKit'],
});
