import { Platform } from "react-native";
import type { SignInProvider } from "../../device/auth";
import { buildSetting } from "../base/buildSetting";

export function createFacebookSignIn(): SignInProvider | null {
  if (!buildSetting("facebookAppId")) return null;
  return {
    async authorise(nonce) {
      // Importing the library starts its native modules, which need an app id and read advertising ids.
      const { AccessToken, AuthenticationToken, LoginManager, Settings } =
        await import("react-native-fbsdk-next");
      Settings.initializeSDK();
      // Drops the last attempt's token, since the server takes each one once.
      LoginManager.logOut();
      const { isCancelled } = await LoginManager.logInWithPermissions(
        ["public_profile"],
        "limited",
        nonce,
      );
      if (isCancelled) return null;

      const isLimitedLogin = Platform.OS === "ios";
      const token = isLimitedLogin
        ? (await AuthenticationToken.getAuthenticationTokenIOS())?.authenticationToken
        : (await AccessToken.getCurrentAccessToken())?.accessToken;
      if (!token) throw new Error("Facebook gave no token.");
      return { kind: isLimitedLogin ? "idToken" : "accessToken", token };
    },
  };
}
