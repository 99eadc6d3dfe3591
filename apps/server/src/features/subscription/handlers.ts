import { billingStoreName } from "@stomp/contract/subscription/endpoints";
import { ApiError, notFound } from "../../http/errors";
import { signedIn } from "../../http/procedures";
import { limitBody, rawRoutes } from "../../http/rawRoutes";
import { redeemReceipt, refreshPurchase } from "./purchases";
import { readSubscription } from "./subscription";

export const subscriptionHandlers = {
  get: signedIn.subscription.get.handler(({ context }) =>
    readSubscription(context, context.userId),
  ),

  redeem: signedIn.subscription.redeem.handler(async ({ input, context }) => {
    await redeemReceipt(context, context.userId, input);
    return readSubscription(context, context.userId);
  }),
};

export const STORE_NOTIFICATIONS_PATH = "/webhooks/subscriptions/:store";

export const subscriptionRoutes = rawRoutes().post(
  STORE_NOTIFICATIONS_PATH,
  limitBody("A notification", 1),
  async (http) => {
    const { context } = http.var;
    const store = billingStoreName.safeParse(http.req.param("store")).data;
    const billingStore = store && context.billingStores[store];
    if (!store || !billingStore) throw notFound("store");

    const notification = await billingStore.readNotification(http.req.raw);
    if (!notification) throw new ApiError(400, "BAD_SIGNATURE", "The store did not sign this.");
    if (notification.purchaseId)
      await refreshPurchase(context, { store, id: notification.purchaseId });
    return http.json({});
  },
);
