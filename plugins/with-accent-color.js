const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorAction(value) {
  return mod => {
    mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
      name: COLOR_NAME,
      value,
    });
    return mod;
  };
}

function addColorToTheme(mod) {
  mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return mod;
}

/** Replaces Android's default teal in the text cursor and the date and time dialogs. */
module.exports = function withAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorAction(light)],
    [withAndroidColorsNight, createColorAction(dark)],
    [withAndroidStyles, addColorToTheme],
  ]);
};
