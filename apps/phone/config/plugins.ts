import {
  AndroidConfig,
  withAndroidManifest,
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
