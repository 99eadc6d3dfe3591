import { readFileSync } from "node:fs";
import { MONTHLY_PRODUCT_ID } from "@stomp/contract/subscription/endpoints";
import { SECOND_MS } from "@stomp/rules/time";
import { createRemoteJWKSet, importPKCS8, jwtVerify, SignJWT } from "jose";
import * as z from "zod";
import { readOptionalVariables, type Environment } from "../../settings";
import type { BillingStore, StorePurchase } from "./billingStore";

const TIMEOUT_MS = 8 * SECOND_MS;
/** A malformed token, an unknown one, and one that expired over 60 days ago. */
const NO_SUCH_PURCHASE_STATUSES = [400, 404, 410];
/** The phone's receipt and Google's notification arrive together, and one of them acknowledges first. */
const CONCURRENT_UPDATE_STATUS = 409;

const STATES: Record<string, StorePurchase["state"]> = {
  SUBSCRIPTION_STATE_ACTIVE: "active",
  // It will not renew, and runs until its expiry time.
  SUBSCRIPTION_STATE_CANCELED: "active",
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: "grace",
};

/** These were never paid for, so the purchase that they link to runs on. */
const UNPAID_STATES = [
  "SUBSCRIPTION_STATE_PENDING",
  "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED",
];

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const accountIds = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();
const playSubscription = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountIds,
  /** For someone who subscribed again in the Play Store, where the app cannot name the account. */
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountIds }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});
const pushMessage = z.object({ message: z.object({ data: z.base64() }) });
const namesPurchase = z.object({ purchaseToken: z.string() }).optional();
const notification = z.object({
  subscriptionNotification: namesPurchase,
  voidedPurchaseNotification: namesPurchase,
});

type PlaySettings = {
  packageName: string;
  account: z.infer<typeof serviceAccount>;
  /** Whom Pub/Sub signs its pushes as, and for. */
  push: { email: string; audience: string };
  apiUrl: string;
  keysUrl: string;
};

export function createGooglePlay(environment: Environment): BillingStore | null {
  const values = readOptionalVariables(environment, {
    GOOGLE_PLAY_PACKAGE: z.string(),
    GOOGLE_PLAY_KEY_FILE: z.string(),
    GOOGLE_PLAY_PUSH_EMAIL: z.email(),
    GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
  });
  if (!values) return null;
  return googlePlayOn({
    packageName: values.GOOGLE_PLAY_PACKAGE,
    account: serviceAccount.parse(JSON.parse(readFileSync(values.GOOGLE_PLAY_KEY_FILE, "utf8"))),
    push: { email: values.GOOGLE_PLAY_PUSH_EMAIL, audience: values.GOOGLE_PLAY_PUSH_AUDIENCE },
    apiUrl: "https://androidpublisher.googleapis.com",
    keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
  });
}

export function googlePlayOn({
  packageName,
  account,
  push,
  apiUrl,
  keysUrl,
}: PlaySettings): BillingStore {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const googleKeys = createRemoteJWKSet(new URL(keysUrl));

  async function isFromPubSub(request: Request): Promise<boolean> {
    const token = request.headers.get("authorization")?.replace(/^Bearer /i, "") ?? "";
    const expected = {
      issuer: ["https://accounts.google.com", "accounts.google.com"],
      audience: push.audience,
    };
    const verified = await jwtVerify(token, googleKeys, expected).catch(() => null);
    return verified?.payload.email === push.email && verified.payload.email_verified === true;
  }

  return {
    purchaseIdOf: async (receipt) => receipt,

    async readPurchase(purchaseId) {
      const token = encodeURIComponent(purchaseId);
      const headers = { authorization: `Bearer ${await fetchAccessToken(account)}` };
      const response = await send(
        `${purchasesUrl}/subscriptionsv2/tokens/${token}`,
        { headers },
        NO_SUCH_PURCHASE_STATUSES,
      );
      if (!response.ok) return null;

      const subscription = playSubscription.parse(await response.json());
      const purchase = purchaseOf(subscription);
      // Google refunds a purchase that nobody acknowledges within three days.
      if (
        purchase?.state === "active" &&
        subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING"
      ) {
        await send(
          `${purchasesUrl}/subscriptions/${MONTHLY_PRODUCT_ID}/tokens/${token}:acknowledge`,
          { method: "POST", headers },
          [CONCURRENT_UPDATE_STATUS],
        );
      }
      return purchase;
    },

    async readNotification(request) {
      if (!(await isFromPubSub(request))) return null;
      const { data } = pushMessage.parse(await request.json()).message;
      const about = notification.parse(JSON.parse(Buffer.from(data, "base64").toString()));
      const named = about.subscriptionNotification ?? about.voidedPurchaseNotification;
      return { purchaseId: named?.purchaseToken ?? null };
    },
  };
}

function purchaseOf(subscription: z.infer<typeof playSubscription>): StorePurchase | null {
  const item = subscription.lineItems.find(({ productId }) => productId === MONTHLY_PRODUCT_ID);
  if (!item) return null;
  const buyer =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const isUnpaid = UNPAID_STATES.includes(subscription.subscriptionState);
  return {
    state: STATES[subscription.subscriptionState] ?? "expired",
    endsAtMs: item.expiryTime ? Date.parse(item.expiryTime) : 0,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    accountId: buyer?.obfuscatedExternalAccountId ?? null,
    isPaid: !subscription.testPurchase && !item.offerPhase?.freeTrial,
    replacesId: isUnpaid ? null : (subscription.linkedPurchaseToken ?? null),
  };
}

async function fetchAccessToken(account: PlaySettings["account"]): Promise<string> {
  const assertion = await new SignJWT({ scope: "https://www.googleapis.com/auth/androidpublisher" })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await importPKCS8(account.private_key, "RS256"));
  const body = new URLSearchParams({
    grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
    assertion,
  });
  const response = await send(account.token_uri, { method: "POST", body });
  return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
}

async function send(
  url: string,
  init: RequestInit,
  expectedRefusals: number[] = [],
): Promise<Response> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.ok || expectedRefusals.includes(response.status)) return response;
  throw new Error(`Google answered ${response.status}.`);
}
