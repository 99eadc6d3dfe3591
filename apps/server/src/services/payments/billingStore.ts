import type { Subscription } from "@stomp/rules/subscription/subscription";

export type StorePurchase = Subscription & {
  /** The user whose id the phone gave the store when buying. */
  accountId: string | null;
  /** False for test purchases and for free periods. */
  isPaid: boolean;
  /** An earlier purchase that this one takes the place of. */
  replacesId: string | null;
};

/** An app store. Receipts and notifications only name a purchase; its state is always asked for. */
export interface BillingStore {
  /** Null if the receipt is not the store's. */
  purchaseIdOf(receipt: string): Promise<string | null>;
  /** Null if the store knows no such purchase of our subscription. */
  readPurchase(purchaseId: string): Promise<StorePurchase | null>;
  /** Null if the store did not send it. Some, such as tests, are about no purchase. */
  readNotification(request: Request): Promise<{ purchaseId: string | null } | null>;
}
