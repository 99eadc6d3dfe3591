import {
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
} from "@apple/app-store-server-library";
import { MONTHLY_PRODUCT_ID } from "@stomp/contract/subscription/endpoints";
import { generateKeyPair, SignJWT } from "jose";
import { expect, test } from "vitest";
import { appStoreOn } from "./appStore";
import chain from "./testing/appleChain.json";

const APP = { bundleId: "app.stomp", appAppleId: 1, environment: "Production" };
const TRANSACTION = {
  ...APP,
  originalTransactionId: "1000",
  productId: MONTHLY_PRODUCT_ID,
  appAccountToken: "account-1",
  expiresDate: 5000,
  price: 4990,
};
const RENEWAL = { ...APP, autoRenewStatus: 1, gracePeriodExpiresDate: 9000 };

function sign(
  payload: object,
  key: Parameters<SignJWT["sign"]>[0] = chain.leafKey,
): Promise<string> {
  return new SignJWT({ ...payload, signedDate: Date.UTC(2030, 0) })
    .setProtectedHeader({ alg: "ES256", x5c: chain.x5c })
    .sign(key);
}

function connect(status = Status.ACTIVE, transaction = TRANSACTION) {
  const root = Buffer.from(chain.x5c[2]!, "base64");
  const verifier = new SignedDataVerifier(
    [root],
    false,
    Environment.PRODUCTION,
    APP.bundleId,
    APP.appAppleId,
  );
  async function getAllSubscriptionStatuses(originalTransactionId: string) {
    const latest = {
      originalTransactionId,
      status,
      signedTransactionInfo: await sign(transaction),
      signedRenewalInfo: await sign(RENEWAL),
    };
    return { data: [{ lastTransactions: [latest] }] };
  }
  return { verifier, client: { getAllSubscriptionStatuses } };
}

function connectAnswering(getAllSubscriptionStatuses: () => Promise<never>) {
  return { ...connect(), client: { getAllSubscriptionStatuses } };
}

const buildStore = (...answer: Parameters<typeof connect>) => appStoreOn([connect(...answer)]);
const refusingWith = (status: number) =>
  connectAnswering(() => Promise.reject(new APIException(status)));

test("a signed receipt names its purchase", async () => {
  expect(await buildStore().purchaseIdOf(await sign(TRANSACTION))).toBe("1000");
});

test("a receipt signed with another key is refused", async () => {
  const { privateKey } = await generateKeyPair("ES256");

  expect(await buildStore().purchaseIdOf(await sign(TRANSACTION, privateKey))).toBeNull();
});

test.each([{ bundleId: "app.other" }, { environment: "Xcode" }, { environment: "Sandbox" }])(
  "a receipt with %o is refused",
  async (changes) => {
    expect(await buildStore().purchaseIdOf(await sign({ ...TRANSACTION, ...changes }))).toBeNull();
  },
);

test.each([
  [Status.ACTIVE, { state: "active", endsAtMs: 5000, accountId: "account-1", isPaid: true }],
  [Status.BILLING_GRACE_PERIOD, { state: "grace", endsAtMs: 9000 }],
  [Status.BILLING_RETRY, { state: "expired" }],
  [Status.EXPIRED, { state: "expired" }],
  [Status.REVOKED, { state: "expired" }],
])("Apple's status %i is read as %o", async (status, purchase) => {
  expect(await buildStore(status).readPurchase("1000")).toMatchObject(purchase);
});

test("another product is no subscription", async () => {
  expect(
    await buildStore(Status.ACTIVE, { ...TRANSACTION, productId: "other" }).readPurchase("1000"),
  ).toBeNull();
});

test("a reviewer's sandbox purchase is found while production refuses the unreleased app", async () => {
  const store = appStoreOn([refusingWith(401), connect()]);

  expect(await store.readPurchase("1000")).toMatchObject({ state: "active" });
});

test("a purchase is not called unknown while an environment is down", async () => {
  const store = appStoreOn([refusingWith(500), refusingWith(404)]);

  await expect(store.readPurchase("1000")).rejects.toMatchObject({ httpStatusCode: 500 });
});

test("a request that Apple never answers ends in an error", async () => {
  const store = appStoreOn([connectAnswering(() => new Promise(() => {}))], 1);

  await expect(store.readPurchase("1000")).rejects.toThrow("Apple did not answer.");
});

test("a signed notification names its purchase", async () => {
  const signedPayload = await sign({
    notificationType: "DID_RENEW",
    data: { ...APP, signedTransactionInfo: await sign(TRANSACTION) },
  });
  const request = new Request("https://stomp.example", {
    method: "POST",
    body: JSON.stringify({ signedPayload }),
  });

  expect(await buildStore().readNotification(request)).toEqual({ purchaseId: "1000" });
});
