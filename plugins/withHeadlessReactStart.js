const { withAppDelegate } = require('expo/config-plugins');

const FACTORY_ASSIGNMENT = '    reactNativeFactory = factory\n';

// The delay lets a foreground launch connect its scene first, which passes the launch URL to React
// Native. In a debug build the development launcher owns the host.
const HEADLESS_START = `
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 2) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif
`;

/**
 * Starts React Native without a view when iOS launches the app for a HealthKit delivery. Expo
 * starts it only when a scene connects. A scene that connects later reuses the running host.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withHeadlessReactStart(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(HEADLESS_START)) return modConfig;
    if (!contents.includes(FACTORY_ASSIGNMENT)) {
      throw new Error(`AppDelegate.swift does not contain "${FACTORY_ASSIGNMENT.trim()}"`);
    }
    modConfig.modResults.contents = contents.replace(
      FACTORY_ASSIGNMENT,
      FACTORY_ASSIGNMENT + HEADLESS_START,
    );
    return modConfig;
  });
};
