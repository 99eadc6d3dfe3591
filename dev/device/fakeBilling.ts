import type { BaseDevice } from "@stomp/phone/src/device/base";
import type { BillingProvider, Receipt } from "@stomp/phone/src/device/payments";

const MONTHLY_PRICE = "€4.99";
const RECEIPT_KEY = "fakeBillingReceipt";

/** An app store that charges nothing. The dev server's fake store accepts its receipts. */
export function createFakeBilling({
  dialogs,
  secureStore,
  clock,
}: Pick<BaseDevice, "dialogs" | "secureStore" | "clock">): BillingProvider {
  const receiptOf = (token: string): Receipt => ({ token, finish: async () => {} });

  async function listReceipts(): Promise<Receipt[]> {
    const token = await secureStore.read(RECEIPT_KEY);
    return token ? [receiptOf(token)] : [];
  }

  const ask = (message: string, confirmLabel: string) =>
    dialogs.confirm({ title: "Fake app store", message, confirmLabel, cancelLabel: "Cancel" });

  return {
    store: "appStore",
    getState: async () => ({ monthlyPrice: MONTHLY_PRICE, receipts: await listReceipts() }),
    async purchase(accountId) {
      if (!(await ask(`${MONTHLY_PRICE} a month. Nothing is charged.`, "Buy"))) return "cancelled";
      const token = `${accountId}_${Math.floor(clock.nowMs())}`;
      await secureStore.write(RECEIPT_KEY, token);
      return receiptOf(token);
    },
    restore: listReceipts,
    finishAll: async () => {},
    async manage() {
      await ask("A phone opens its store here. Use the controls beside the preview instead.", "OK");
    },
  };
}
