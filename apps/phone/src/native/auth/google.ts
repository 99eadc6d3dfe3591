import { Platform } from "react-native";
import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
} from "react-native-nitro-google-signin";
import type { SignInProvider } from "../../device/auth";
import { buildSetting } from "../base/buildSetting";

export function createGoogleSignIn(): SignInProvider | null {
  const webClientId = buildSetting("googleWebClientId");
  const iosClientId = buildSetting("googleIosClientId");
  if (!webClientId || (Platform.OS === "ios" && !iosClientId)) return null;
  return {
    async authorise(nonce) {
      GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce });
      await GoogleOneTapSignIn.checkPlayServices();
      // The plain `signIn` may restore an earlier token, which would carry an earlier nonce.
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (isCancelledResponse(response)) return null;
      if (!isSuccessResponse(response)) throw new Error("This phone has no Google account.");
      return { kind: "idToken", token: response.data.idToken };
    },
  };
}
