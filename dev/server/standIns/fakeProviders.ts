import { generateKeyPairSync, randomUUID } from "node:crypto";
import type { Provider, ProviderCredential } from "@stomp/contract/auth/schemas";
import { SECOND_MS, type Clock } from "@stomp/rules/time";
import { Hono } from "hono";
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type GenerateKeyPairResult } from "jose";

const TOKEN_LIFE_S = 3600;
const CLAIMS = {
  apple: { iss: "https://appleid.apple.com", aud: "app.stomp" },
  google: { iss: "https://accounts.google.com", aud: "stomp.apps.googleusercontent.com" },
  facebook: { iss: "https://www.facebook.com", aud: "1000" },
};

const appleKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
const ENVIRONMENT = {
  APPLE_SIGN_IN_CLIENT_ID: CLAIMS.apple.aud,
  APPLE_SIGN_IN_TEAM_ID: "TEAMID0000",
  APPLE_SIGN_IN_KEY_ID: "KEYID00000",
  APPLE_SIGN_IN_KEY: String(appleKey.privateKey.export({ type: "pkcs8", format: "pem" })),
  GOOGLE_WEB_CLIENT_ID: CLAIMS.google.aud,
  FACEBOOK_APP_ID: CLAIMS.facebook.aud,
  FACEBOOK_APP_SECRET: randomUUID(),
};

// An RSA key is slow to make, and most tests need none.
let madeKeys: Promise<GenerateKeyPairResult> | undefined;
const signingKeys = () => (madeKeys ??= generateKeyPair("RS256"));

export type CredentialOrder = {
  provider: Provider;
  kind: ProviderCredential["kind"];
  subject: string;
  nonce: string;
  /** Replace the right ones. */
  claims?: object;
};

type Ledger = {
  isDown: boolean;
  accessTokens: Map<string, object>;
  appleCodes: Set<string>;
  liveAppleTokens: Set<string>;
};

/** Apple, Google and Facebook as far as signing in goes, with keys made here. */
export function createFakeProviders(clock: Clock) {
  const ledger: Ledger = {
    isDown: false,
    accessTokens: new Map(),
    appleCodes: new Set(),
    liveAppleTokens: new Set(),
  };
  const sites = createSites(ledger, clock);

  async function issue({
    provider,
    kind,
    subject,
    nonce,
    claims,
  }: CredentialOrder): Promise<ProviderCredential> {
    const exp = Math.floor(clock.nowMs() / SECOND_MS) + TOKEN_LIFE_S;
    if (kind === "accessToken") {
      const token = randomUUID();
      const facts = {
        is_valid: true,
        type: "USER",
        app_id: CLAIMS.facebook.aud,
        user_id: subject,
        expires_at: exp,
      };
      ledger.accessTokens.set(token, { ...facts, ...claims });
      return { kind, token };
    }

    const token = await new SignJWT({ ...CLAIMS[provider], sub: subject, nonce, exp, ...claims })
      .setProtectedHeader({ alg: "RS256", kid: "local" })
      .sign((await signingKeys()).privateKey);
    if (provider !== "apple") return { kind, token };
    const authorizationCode = randomUUID();
    ledger.appleCodes.add(authorizationCode);
    return { kind, token, authorizationCode };
  }

  return {
    environment: ENVIRONMENT,
    ledger,
    issue,
    fetch: async (url: string, init: RequestInit) => sites.request(url, init),
  };
}

function createSites(ledger: Ledger, clock: Clock): Hono {
  const sites = new Hono({ getPath: ({ url }) => url.replace("https:/", "").split("?")[0]! });
  sites.use(async (http, next) => (ledger.isDown ? http.text("Unavailable", 503) : next()));

  const keyPaths = [
    "/appleid.apple.com/auth/keys",
    "/www.googleapis.com/oauth2/v3/certs",
    "/limited.facebook.com/.well-known/oauth/openid/jwks/",
  ];
  sites.on("GET", keyPaths, async (http) => {
    const key = await exportJWK((await signingKeys()).publicKey);
    return http.json({ keys: [{ ...key, kid: "local", alg: "RS256" }] });
  });

  sites.get("/graph.facebook.com/debug_token", (http) => {
    const { input_token: token = "", access_token: appToken } = http.req.query();
    if (appToken !== `${ENVIRONMENT.FACEBOOK_APP_ID}|${ENVIRONMENT.FACEBOOK_APP_SECRET}`) {
      return http.json({ error: { type: "OAuthException", code: 190 } }, 400);
    }
    return http.json({ data: ledger.accessTokens.get(token) ?? { is_valid: false } });
  });

  sites.post("/appleid.apple.com/auth/*", async (http, next) => {
    await jwtVerify(String((await http.req.parseBody()).client_secret), appleKey.publicKey, {
      issuer: ENVIRONMENT.APPLE_SIGN_IN_TEAM_ID,
      subject: CLAIMS.apple.aud,
      audience: CLAIMS.apple.iss,
      currentDate: new Date(clock.nowMs()),
    });
    await next();
  });
  sites.post("/appleid.apple.com/auth/token", async (http) => {
    const { code } = await http.req.parseBody();
    if (!ledger.appleCodes.delete(String(code))) return http.json({ error: "invalid_grant" }, 400);
    const token = randomUUID();
    ledger.liveAppleTokens.add(token);
    return http.json({ refresh_token: token });
  });
  sites.post("/appleid.apple.com/auth/revoke", async (http) => {
    ledger.liveAppleTokens.delete(String((await http.req.parseBody()).token));
    return http.body(null);
  });
  return sites;
}
