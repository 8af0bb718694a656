const { color, tierTone } = require('../plugins/theme');

const APP_GROUPS = 'com.apple.security.application-groups';

const tierColors = Object.entries(tierTone).flatMap(([tier, { fill, ink }]) => [
  [`${tier}Fill`, fill],
  [`${tier}Ink`, ink],
]);

/** What the widget, the watch app and the complication have in common. */
module.exports = (config) => ({
  displayName: config.name,
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
  colors: {
    $accent: color.action,
    $widgetBackground: color.page,
    ...color,
    ...Object.fromEntries(tierColors),
  },
});
