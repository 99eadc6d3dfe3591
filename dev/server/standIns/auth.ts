import { passkeyCreation, passkeyRequest, providerProof } from "@stomp/contract/auth/schemas";
import { createAuthServices } from "@stomp/server/services/auth/authServices";
import * as z from "zod";
import { createFakeProviders } from "./fakeProviders";
import { createPasskey, signWithPasskey, softwarePasskey } from "./softwareAuthenticator";
import type { StandInTools } from "./standIn";

const PASSKEY_APPS = {
  PASSKEY_APPLE_APP_ID: "TEAMID0000.app.stomp",
  PASSKEY_ANDROID_PACKAGE: "app.stomp",
  PASSKEY_ANDROID_FINGERPRINTS: Array(32).fill("AB").join(":"),
};

const credentialOrder = providerProof
  .omit({ credential: true })
  .extend({ subject: z.string(), kind: z.enum(["idToken", "accessToken"]) });

/** The real adapters, whose requests are answered inside this process. */
export function createAuthStandIns({ clock, controls }: StandInTools) {
  const fakeProviders = createFakeProviders(clock);

  controls.post("/sign-in/credential", async (http) =>
    http.json(await fakeProviders.issue(credentialOrder.parse(await http.req.json()))),
  );
  controls.post("/sign-in/new-passkey", async (http) =>
    http.json(createPasskey(passkeyCreation.parse(await http.req.json()))),
  );
  controls.post("/sign-in/passkey", async (http) => {
    const { passkey, request } = z
      .object({ passkey: softwarePasskey, request: passkeyRequest })
      .parse(await http.req.json());
    return http.json(signWithPasskey(passkey, request));
  });

  const environment = { ...fakeProviders.environment, ...PASSKEY_APPS };
  return { ...createAuthServices(environment, fakeProviders.fetch), fakeProviders };
}
