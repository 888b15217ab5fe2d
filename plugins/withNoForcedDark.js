const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

// Android may repaint a light theme in dark colours, which hides parts of the app. A plugin's change
// is made after those of the plugins listed after it, so this one is first, and sees every theme.
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const { $: theme } of mod.modResults.resources.style) {
      AndroidConfig.Styles.assignStylesValue(mod.modResults, {
        add: true,
        parent: theme,
        name: 'android:forceDarkAllowed',
        value: 'false',
        targetApi: '29',
      });
    }
    return mod;
  });
