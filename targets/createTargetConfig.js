const APP_GROUPS = 'com.apple.security.application-groups';

/**
 * Returns the config function of an extension target. An extension inherits no entitlement from
 * the app. `bundleIdSuffix` must be one component, because SharedStorage.swift derives the App
 * Group by removing it.
 */
function createTargetConfig({ bundleIdSuffix, usesScreenTime, ...targetConfig }) {
  return (appConfig) => ({
    ...targetConfig,
    displayName: appConfig.name,
    bundleIdentifier: `.${bundleIdSuffix}`,
    deploymentTarget: appConfig.ios.deploymentTarget,
    entitlements: {
      [APP_GROUPS]: appConfig.ios.entitlements[APP_GROUPS],
      ...(usesScreenTime && { 'com.apple.developer.family-controls': true }),
    },
  });
}

module.exports = { createTargetConfig };
