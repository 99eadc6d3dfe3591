import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as ButtonStyle,
  AppleAuthenticationButtonType as ButtonType,
  signInAsync,
} from "expo-apple-authentication";
import { Platform } from "react-native";
import type { BrandButtonProps, SignInProvider } from "../../device/auth";

export function createAppleSignIn(): SignInProvider | null {
  if (Platform.OS !== "ios") return null;
  return {
    Button: AppleButton,
    async authorise(nonce) {
      try {
        const { identityToken, authorizationCode } = await signInAsync({
          nonce,
          requestedScopes: [],
        });
        // The library throws when either is missing.
        return { kind: "idToken", token: identityToken!, authorizationCode: authorizationCode! };
      } catch (error) {
        if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
        throw error;
      }
    },
  };
}

function AppleButton({ isDark, onPress }: BrandButtonProps) {
  return (
    <AppleAuthenticationButton
      buttonType={ButtonType.CONTINUE}
      buttonStyle={isDark ? ButtonStyle.WHITE : ButtonStyle.BLACK}
      cornerRadius={16}
      style={{ height: 52 }}
      onPress={onPress}
    />
  );
}
