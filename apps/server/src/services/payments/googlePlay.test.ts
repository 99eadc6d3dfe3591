import { MONTHLY_PRODUCT_ID } from "@stomp/contract/subscription/endpoints";
import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from "jose";
import { expect, test } from "vitest";
import { googlePlayOn } from "./googlePlay";
import { serveLocally } from "./testing/serveLocally";

const PURCHASES = "/androidpublisher/v3/applications/app.stomp/purchases";
const PUSH = { email: "push@example.com", audience: "stomp" };
const SUBSCRIPTION = {
  subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
  acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
  externalAccountIdentifiers: { obfuscatedExternalAccountId: "account-1" },
  linkedPurchaseToken: "older",
  lineItems: [
    {
      productId: MONTHLY_PRODUCT_ID,
      expiryTime: "2030-01-01T00:00:00Z",
      autoRenewingPlan: { autoRenewEnabled: true },
    },
  ],
};
const { publicKey, privateKey } = await generateKeyPair("RS256", { extractable: true });

async function startPlay(changes: object = {}, acknowledgeStatus: 204 | 409 = 204) {
  const acknowledged: string[] = [];
  const routes = new Hono()
    .get("/keys", async (http) => http.json({ keys: [await exportJWK(publicKey)] }))
    .post("/token", async (http) => {
      await jwtVerify(String((await http.req.parseBody()).assertion), publicKey, {
        audience: http.req.url,
      });
      return http.json({ access_token: "access" });
    })
    .use(bearerAuth({ token: "access" }))
    .get(`${PURCHASES}/subscriptionsv2/tokens/token-1`, (http) =>
      http.json({ ...SUBSCRIPTION, ...changes }),
    )
    .post(`${PURCHASES}/subscriptions/${MONTHLY_PRODUCT_ID}/tokens/:call`, (http) => {
      acknowledged.push(http.req.param("call"));
      return http.body(null, acknowledgeStatus);
    });
  const url = `http://127.0.0.1:${await serveLocally(routes)}`;
  const account = {
    client_email: "server@example.com",
    private_key: await exportPKCS8(privateKey),
    token_uri: `${url}/token`,
  };
  return {
    acknowledged,
    play: googlePlayOn({
      packageName: "app.stomp",
      account,
      push: PUSH,
      apiUrl: url,
      keysUrl: `${url}/keys`,
    }),
  };
}

async function pushFrom(email: string, notification: object): Promise<Request> {
  const token = await new SignJWT({ email, email_verified: true })
    .setProtectedHeader({ alg: "RS256" })
    .setIssuer("https://accounts.google.com")
    .setAudience(PUSH.audience)
    .sign(privateKey);
  const body = JSON.stringify({ message: { data: btoa(JSON.stringify(notification)) } });
  return new Request("https://stomp.example", {
    method: "POST",
    headers: { authorization: `Bearer ${token}` },
    body,
  });
}

test("a purchase is read with its account, its end and what it replaces", async () => {
  const { play } = await startPlay();

  expect(await play.readPurchase("token-1")).toEqual({
    state: "active",
    endsAtMs: Date.UTC(2030, 0),
    willRenew: true,
    accountId: "account-1",
    isPaid: true,
    replacesId: "older",
  });
});

test("a new purchase is acknowledged", async () => {
  const { play, acknowledged } = await startPlay();

  await play.readPurchase("token-1");

  expect(acknowledged).toEqual(["token-1:acknowledge"]);
});

test.each([
  ["CANCELED", "active"],
  ["IN_GRACE_PERIOD", "grace"],
  ["PENDING", "expired"],
  ["ON_HOLD", "expired"],
  ["PAUSED", "expired"],
  ["EXPIRED", "expired"],
])("Google's %s is read as %s", async (googleState, state) => {
  const { play } = await startPlay({ subscriptionState: `SUBSCRIPTION_STATE_${googleState}` });

  expect(await play.readPurchase("token-1")).toMatchObject({ state });
});

test("a purchase that another request is acknowledging is still read", async () => {
  const { play } = await startPlay({}, 409);

  expect(await play.readPurchase("token-1")).toMatchObject({ state: "active" });
});

test.each(["PENDING", "PENDING_PURCHASE_CANCELED"])(
  "a %s purchase replaces no other",
  async (googleState) => {
    const { play } = await startPlay({ subscriptionState: `SUBSCRIPTION_STATE_${googleState}` });

    expect(await play.readPurchase("token-1")).toMatchObject({ replacesId: null });
  },
);

test("a free trial is no payment", async () => {
  const lineItems = [{ ...SUBSCRIPTION.lineItems[0], offerPhase: { freeTrial: {} } }];
  const { play } = await startPlay({ lineItems });

  expect(await play.readPurchase("token-1")).toMatchObject({ state: "active", isPaid: false });
});

test("subscribing again in the Play Store is for the account that subscribed before", async () => {
  const { play } = await startPlay({
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: "account-2" },
    },
  });

  expect(await play.readPurchase("token-1")).toMatchObject({ accountId: "account-2" });
});

test("an unknown token is no purchase", async () => {
  const { play } = await startPlay();

  expect(await play.readPurchase("unknown")).toBeNull();
});

test.each(["subscriptionNotification", "voidedPurchaseNotification"])(
  "a %s names its purchase",
  async (kind) => {
    const { play } = await startPlay();

    expect(
      await play.readNotification(
        await pushFrom(PUSH.email, { [kind]: { purchaseToken: "token-1" } }),
      ),
    ).toEqual({ purchaseId: "token-1" });
  },
);

test("a push from another account is refused", async () => {
  const { play } = await startPlay();

  expect(await play.readNotification(await pushFrom("other@example.com", {}))).toBeNull();
});
