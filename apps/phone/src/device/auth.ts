import type {
  PasskeyAssertion,
  PasskeyCreation,
  PasskeyRegistration,
  PasskeyRequest,
  Provider,
  ProviderCredential,
} from "@stomp/contract/auth/schemas";
import type { ComponentType } from "react";

export type BrandButtonProps = { isDark: boolean; onPress(): void };

export interface SignInProvider {
  /** Null if the athlete backs out. */
  authorise(nonce: string): Promise<ProviderCredential | null>;
  /** The provider's own button, where it asks for that to be used. */
  Button?: ComponentType<BrandButtonProps>;
}

/** Each gives null if the athlete backs out. */
export interface Passkeys {
  create(creation: PasskeyCreation): Promise<PasskeyRegistration | null>;
  sign(request: PasskeyRequest): Promise<PasskeyAssertion | null>;
}

export type AuthDevice = {
  /** The phone's model, such as "Pixel 9". */
  deviceName: string | null;
  /** Null where this platform or build lacks one. */
  signInProviders: Record<Provider, SignInProvider | null>;
  passkeys: Passkeys | null;
  /** Makes the system's dialogs, pickers and keyboard follow the app's theme. */
  colourScheme: { choose(scheme: "system" | "light" | "dark"): void };
};
