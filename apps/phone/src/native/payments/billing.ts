import { MONTHLY_PRODUCT_ID, type BillingStoreName } from "@stomp/contract/subscription/endpoints";
import type * as ExpoIap from "expo-iap";
import type { BillingProvider, PurchaseResult, Receipt } from "../../device/payments";

export type Iap = Pick<
  typeof ExpoIap,
  | "initConnection"
  | "fetchProducts"
  | "requestPurchase"
  | "purchaseUpdatedListener"
  | "purchaseErrorListener"
  | "getAvailablePurchases"
  | "getPendingTransactionsIOS"
  | "restorePurchases"
  | "finishTransaction"
  | "deepLinkToSubscriptions"
>;

const RESULT_BY_ERROR_CODE: Record<string, PurchaseResult> = {
  "user-cancelled": "cancelled",
  "already-owned": "alreadyOwned",
  "deferred-payment": "pending",
  pending: "pending",
};

/** StoreKit may answer with a transaction that it has announced before, which the library would keep back. */
const HEAR_REPEATS = { dedupeTransactionIOS: false };

export function createBilling(
  iap: Iap,
  store: BillingStoreName,
  androidPackage?: string,
): BillingProvider {
  function receiptOf(purchase: ExpoIap.Purchase): Receipt | null {
    if (purchase.purchaseState !== "purchased" || !purchase.purchaseToken) return null;
    return {
      token: purchase.purchaseToken,
      async finish() {
        // On Google Play finishing means acknowledging, which the server has done.
        if (store === "appStore") await iap.finishTransaction({ purchase, isConsumable: false });
      },
    };
  }

  async function findProduct() {
    const products = await iap.fetchProducts({ skus: [MONTHLY_PRODUCT_ID], type: "subs" });
    return products?.[0];
  }

  async function listReceipts(): Promise<Receipt[]> {
    const purchases = await iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true });
    return purchases.filter(isMonthly).flatMap((purchase) => receiptOf(purchase) ?? []);
  }

  /** The result comes to the listeners, and a failure may come either way. */
  function awaitPurchase(
    request: ExpoIap.RequestSubscriptionPropsByPlatforms,
  ): Promise<PurchaseResult> {
    const listeners: { remove(): void }[] = [];
    return new Promise<PurchaseResult>((resolve) => {
      const fail = ({ code = "" }: { code?: string }) =>
        resolve(RESULT_BY_ERROR_CODE[code] ?? "failed");
      listeners.push(
        iap.purchaseUpdatedListener((purchase) => {
          if (isMonthly(purchase)) resolve(receiptOf(purchase) ?? "pending");
        }, HEAR_REPEATS),
        iap.purchaseErrorListener(fail),
      );
      iap.requestPurchase({ type: "subs", request }).catch(fail);
    }).finally(() => listeners.forEach((listener) => listener.remove()));
  }

  return {
    store,
    async getState() {
      await iap.initConnection();
      const [product, receipts] = await Promise.all([findProduct(), listReceipts()]);
      return { monthlyPrice: product?.displayPrice ?? null, receipts };
    },
    async purchase(accountId) {
      await iap.initConnection();
      const sku = MONTHLY_PRODUCT_ID;
      const offerToken = (await findProduct())?.subscriptionOffers?.[0]?.offerTokenAndroid;
      return awaitPurchase({
        apple: { sku, appAccountToken: accountId },
        google: {
          skus: [sku],
          obfuscatedAccountId: accountId,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        },
      });
    },
    async restore() {
      await iap.initConnection();
      await iap.restorePurchases();
      return listReceipts();
    },
    async finishAll() {
      if (store !== "appStore") return;
      await iap.initConnection();
      for (const purchase of await iap.getPendingTransactionsIOS())
        await iap.finishTransaction({ purchase, isConsumable: false });
    },
    async manage() {
      await iap.deepLinkToSubscriptions({
        skuAndroid: MONTHLY_PRODUCT_ID,
        packageNameAndroid: androidPackage,
      });
    },
  };
}

function isMonthly({ productId }: ExpoIap.Purchase): boolean {
  return productId === MONTHLY_PRODUCT_ID;
}
