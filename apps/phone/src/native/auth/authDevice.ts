import { modelName } from "expo-device";
import { Appearance } from "react-native";
import type { AuthDevice } from "../../device/auth";
import { createAppleSignIn } from "./apple";
import { createFacebookSignIn } from "./facebook";
import { createGoogleSignIn } from "./google";
import { createPasskeys } from "./passkeys";

export function createAuthDevice(): AuthDevice {
  return {
    deviceName: modelName,
    signInProviders: {
      apple: createAppleSignIn(),
      google: createGoogleSignIn(),
      facebook: createFacebookSignIn(),
    },
    passkeys: createPasskeys(),
    colourScheme: {
      choose: (scheme) => Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
    },
  };
}
