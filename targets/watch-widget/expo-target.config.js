const defaults = require('../defaults');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  ...defaults(config),
  type: 'watch-widget',
  name: 'AdvisorComplication',
  // An extension's id must extend that of the app that embeds it.
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '10.0',
});
