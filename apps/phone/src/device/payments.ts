import type { BillingStoreName } from "@stomp/contract/subscription/endpoints";

/** Proof of a purchase, which counts for nothing until the server has validated it. */
export type Receipt = {
  token: string;
  /** Tells the store that the server has it. */
  finish(): Promise<void>;
};

/** "pending" waits for someone's approval or for a payment in cash. */
export type PurchaseResult = Receipt | "pending" | "cancelled" | "alreadyOwned" | "failed";

/** The monthly subscription in the phone's app store. */
export interface BillingProvider {
  store: BillingStoreName;
  /** The price as the store writes it, or null if it is not on sale, and what is owned. Asks the athlete nothing. */
  getState(): Promise<{ monthlyPrice: string | null; receipts: Receipt[] }>;
  purchase(accountId: string): Promise<PurchaseResult>;
  /** May ask for the store account's password. */
  restore(): Promise<Receipt[]>;
  /** Finishes what came without a purchase in the app, such as renewals. What is owned stays listed. */
  finishAll(): Promise<void>;
  /** Opens the store's own page for cancelling or changing the way to pay. */
  manage(): Promise<void>;
}

export type PaymentsDevice = {
  billing: BillingProvider;
  /** Resolves when the payer is back in the app, whether or not they paid. */
  openPaymentPage(url: string): Promise<void>;
};
