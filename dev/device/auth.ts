import type { Provider } from "@stomp/contract/auth/schemas";
import type { AuthDevice, Passkeys, SignInProvider } from "@stomp/phone/src/device/auth";
import { Platform } from "react-native";
import type { BaseStandIns } from "./base";
import type { StandInTools } from "./standInTools";

const PASSKEY_KEY = "softwarePasskey";

export function createAuthStandIns(tools: StandInTools, { dialogs }: BaseStandIns) {
  const { control, storage } = tools;
  const ask = (title: string) =>
    dialogs.confirm({
      title,
      message: "A phone shows its own sheet here.",
      confirmLabel: "Allow",
      cancelLabel: "Cancel",
    });
  /** Who the phone is signed in to the providers as. */
  const providerAccount = { subject: "first" };
  const colourScheme = {
    chosen: "system",
    choose: (scheme: string) => void (colourScheme.chosen = scheme),
  };

  const standInFor = (provider: Provider): SignInProvider => ({
    async authorise(nonce) {
      if (!(await ask(`Sign in with ${provider}?`))) return null;
      const kind = provider === "facebook" && Platform.OS !== "ios" ? "accessToken" : "idToken";
      return control("/sign-in/credential", { provider, kind, nonce, ...providerAccount });
    },
  });

  const passkeys: Passkeys = {
    async create(creation) {
      if (!(await ask("Save a passkey?"))) return null;
      type Created = { passkey: object; registration: Awaited<ReturnType<Passkeys["create"]>> };
      const { passkey, registration } = await control<Created>("/sign-in/new-passkey", creation);
      storage.setItem(PASSKEY_KEY, JSON.stringify(passkey));
      return registration;
    },
    async sign(request) {
      const stored = storage.getItem(PASSKEY_KEY);
      if (!stored) throw new Error("This phone has no passkey.");
      if (!(await ask("Sign in with your passkey?"))) return null;
      return control("/sign-in/passkey", { passkey: JSON.parse(stored), request });
    },
  };

  const standIns = {
    deviceName: "Preview phone",
    signInProviders: {
      apple: standInFor("apple"),
      google: standInFor("google"),
      facebook: standInFor("facebook"),
    },
    passkeys,
    colourScheme,
    providerAccount,
  };
  return standIns satisfies AuthDevice;
}
