const { palette, tierTone } = require('../plugins/theme');

const APP_GROUPS = 'com.apple.security.application-groups';

const tierColors = Object.entries(tierTone).flatMap(([tier, { fill, color }]) => [
  [`${tier}Fill`, fill],
  [`${tier}Ink`, color],
]);

/** What the widget, the watch app and the complication have in common. */
module.exports = (config) => ({
  displayName: config.name,
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
  colors: {
    $accent: palette.action,
    $widgetBackground: palette.page,
    ...palette,
    ...Object.fromEntries(tierColors),
  },
});
