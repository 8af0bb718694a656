const defaults = require('../defaults');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  ...defaults(config),
  type: 'widget',
  name: 'AdvisorWidget',
  bundleIdentifier: '.widget',
  deploymentTarget: config.ios.deploymentTarget,
});
