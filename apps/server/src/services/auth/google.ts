import * as z from "zod";
import { readOptionalVariables, type Environment } from "../../settings";
import { createIdTokenProvider, type Fetch, type IdentityProvider } from "./identityProvider";

export function createGoogleProvider(
  environment: Environment,
  fetch: Fetch,
): IdentityProvider | null {
  const clientIds = readOptionalVariables(environment, {
    GOOGLE_WEB_CLIENT_ID: z.string(),
    GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  });
  if (!clientIds) return null;
  const facts = {
    issuer: ["https://accounts.google.com", "accounts.google.com"],
    audience: Object.values(clientIds),
    keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
  };
  return createIdTokenProvider(facts, fetch);
}
