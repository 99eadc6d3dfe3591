import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withPodfile,
  type ConfigPlugin,
} from "expo/config-plugins";

/**
 * The Bluetooth libraries declare the location permissions again, ending at Android 11. Google Play
 * refuses that, and newer phones can then deny location without asking.
 */
export const withoutBluetoothLocationLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    manifest["uses-permission-sdk-23"] = ["COARSE", "FINE"].map((accuracy) => ({
      $: {
        "android:name": `android.permission.ACCESS_${accuracy}_LOCATION`,
        "tools:node": "remove",
      },
    }));
    return mod;
  });

/** The library starts Facebook's SDK as an iPhone launches the app, and the SDK throws without its keys. */
export const withoutUnusedFacebook: ConfigPlugin = (config) => {
  if (config.extra?.facebookAppId) return config;
  return withPodfile(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(
      /use_expo_modules!$/m,
      "use_expo_modules!(exclude: ['react-native-fbsdk-next'])",
    );
    return mod;
  });
};

/** For modules/privacy-policy, which runs without the JavaScript. */
export const withPrivacyPolicyAddress: ConfigPlugin = (config) => {
  const url = config.extra?.privacyPolicyUrl;
  if (!url) return config;
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, "privacyPolicyUrl", url);
    return mod;
  });
};

// The wait lets a scene go first, since only its start hands over the link that opened the app.
// The later of the two starts finds the JavaScript running. In debug builds Expo's launcher starts it.
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 0.5) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * Expo starts the JavaScript when a scene connects. iOS may connect none when it launches the app
 * for a GPS fix or for the watch, and the fixes would then pile up in memory, unsaved.
 */
export const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_WITHOUT_SCENE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: "background-launch",
      comment: "//",
    }).contents;
    return mod;
  });
