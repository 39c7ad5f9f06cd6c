const { withPlugins } = require('expo/config-plugins');

/** Firebase's own plugin fails for a platform whose file is not given, so its steps for that one are dropped. */
module.exports = (config) => {
  const untouched = ['ios', 'android']
    .filter((platform) => !config[platform].googleServicesFile)
    .map((platform) => [platform, { ...config.mods?.[platform] }]);
  const configured = withPlugins(config, ['@react-native-firebase/app']);
  return { ...configured, mods: { ...configured.mods, ...Object.fromEntries(untouched) } };
};
