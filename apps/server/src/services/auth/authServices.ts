import type { Provider } from "@stomp/contract/auth/schemas";
import type { Environment } from "../../settings";
import { createAppleProvider } from "./apple";
import { createFacebookProvider } from "./facebook";
import { createGoogleProvider } from "./google";
import type { Fetch, IdentityProvider } from "./identityProvider";
import { readPasskeyApps, type PasskeyApps } from "./passkeyApps";

export type AuthServices = {
  identityProviders: Record<Provider, IdentityProvider | null>;
  passkeyApps: PasskeyApps | null;
};

export function createAuthServices(environment: Environment, send: Fetch = fetch): AuthServices {
  return {
    identityProviders: {
      apple: createAppleProvider(environment, send),
      google: createGoogleProvider(environment, send),
      facebook: createFacebookProvider(environment, send),
    },
    passkeyApps: readPasskeyApps(environment),
  };
}
