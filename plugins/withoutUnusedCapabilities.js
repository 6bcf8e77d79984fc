const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes what Expo adds for installed libraries although the iOS app does not use it: the push
 * entitlement of expo-notifications and the `fetch` background mode of expo-task-manager.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutUnusedCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    const { UIBackgroundModes = [], ...infoPlist } = modConfig.modResults;
    const modes = UIBackgroundModes.filter((mode) => mode !== 'fetch');
    modConfig.modResults =
      modes.length > 0 ? { ...infoPlist, UIBackgroundModes: modes } : infoPlist;
    return modConfig;
  });
};
