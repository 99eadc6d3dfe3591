import { MONTHLY_PRODUCT_ID } from "@stomp/contract/subscription/endpoints";
import type { ProductSubscription, Purchase, PurchaseIOS } from "expo-iap";
import { createBilling, type Iap } from "./billing";

const PRICE = { displayPrice: "€4.99", price: 4.99 };
const PRODUCT: ProductSubscription = {
  ...PRICE,
  id: MONTHLY_PRODUCT_ID,
  platform: "android",
  type: "subs",
  currency: "EUR",
  title: "Stomp",
  nameAndroid: "Stomp",
  description: "",
  subscriptionOffers: [
    { ...PRICE, id: "monthly", type: "introductory", offerTokenAndroid: "offer-1" },
  ],
};
const PURCHASE: Purchase = {
  id: "1",
  productId: MONTHLY_PRODUCT_ID,
  purchaseState: "purchased",
  purchaseToken: "token-1",
  isAutoRenewing: true,
  quantity: 1,
  store: "google",
  transactionDate: 0,
};
const RENEWAL: PurchaseIOS = { ...PURCHASE, id: "2", transactionId: "2", store: "apple" };

function buildIap(purchase = PURCHASE) {
  const listeners = new Set<(purchase: Purchase) => void>();
  const requests: unknown[] = [];
  const finished: unknown[] = [];
  const iap: Iap = {
    initConnection: async () => true,
    fetchProducts: async () => [PRODUCT],
    getAvailablePurchases: async () => [purchase, { ...purchase, productId: "other" }],
    getPendingTransactionsIOS: async () => [RENEWAL],
    restorePurchases: async () => {},
    deepLinkToSubscriptions: async () => {},
    finishTransaction: async (transaction) => void finished.push(transaction.purchase),
    purchaseErrorListener: () => ({ remove() {} }),
    purchaseUpdatedListener(listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    async requestPurchase({ request }) {
      requests.push(request);
      setTimeout(() => listeners.forEach((listener) => listener(purchase)));
      return null;
    },
  };
  return { iap, requests, finished };
}

test("a purchase is bound to the account in both stores", async () => {
  const { iap, requests } = buildIap();

  await createBilling(iap, "googlePlay").purchase("account-1");

  expect(requests).toMatchObject([
    {
      apple: { appAccountToken: "account-1" },
      google: { obfuscatedAccountId: "account-1", subscriptionOffers: [{ offerToken: "offer-1" }] },
    },
  ]);
});

test("a purchase comes from the listener and is left unfinished", async () => {
  const { iap, finished } = buildIap();

  expect(await createBilling(iap, "appStore").purchase("account-1")).toMatchObject({
    token: "token-1",
  });
  expect(finished).toEqual([]);
});

test("a purchase that awaits its money gives no receipt", async () => {
  const { iap } = buildIap({ ...PURCHASE, purchaseState: "pending" });

  expect(await createBilling(iap, "googlePlay").purchase("account-1")).toBe("pending");
});

test("closing the store's sheet is no failure", async () => {
  const iap = {
    ...buildIap().iap,
    requestPurchase: () => Promise.reject({ code: "user-cancelled" }),
  };

  expect(await createBilling(iap, "appStore").purchase("account-1")).toBe("cancelled");
});

test("a transaction that StoreKit announces again still answers the purchase", async () => {
  const { iap } = buildIap();
  const purchaseUpdatedListener: Iap["purchaseUpdatedListener"] = (listener, options) =>
    iap.purchaseUpdatedListener(options?.dedupeTransactionIOS === false ? listener : () => {});
  const billing = createBilling({ ...iap, purchaseUpdatedListener }, "appStore");

  expect(await billing.purchase("account-1")).toMatchObject({ token: "token-1" });
});

test.each([
  { store: "appStore", expected: [RENEWAL] },
  { store: "googlePlay", expected: [] },
] as const)("$store has $expected.length renewals to finish", async ({ store, expected }) => {
  const { iap, finished } = buildIap();

  await createBilling(iap, store).finishAll();

  expect(finished).toEqual(expected);
});

test("only our subscription is restored and finished", async () => {
  const { iap, finished } = buildIap();

  for (const receipt of await createBilling(iap, "appStore").restore()) await receipt.finish();

  expect(finished).toEqual([PURCHASE]);
});
