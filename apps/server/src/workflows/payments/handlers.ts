import { PAYMENT_RETURN_LINK } from "@stomp/contract/payments/endpoints";
import {
  findPaymentOfCharge,
  PAYMENT_RETURN_PATH,
  readOwnPayment,
  requirePaymentProvider,
} from "../../features/payments/payments";
import { ApiError } from "../../http/errors";
import { signedIn } from "../../http/procedures";
import { limitBody, rawRoutes } from "../../http/rawRoutes";
import { confirmPayment } from "./confirmPayment";

export const PAYMENT_WEBHOOK_PATH = "/webhooks/payments";

export const paymentHandlers = {
  check: signedIn.payments.check.handler(async ({ input, context }) => {
    const payment = await readOwnPayment(context.db, context.userId, input.id);
    return confirmPayment(context, payment);
  }),
};

export const paymentRoutes = rawRoutes()
  .get(PAYMENT_RETURN_PATH, (http) => http.redirect(PAYMENT_RETURN_LINK))
  .post(PAYMENT_WEBHOOK_PATH, limitBody("A webhook", 1), async (http) => {
    const { context } = http.var;
    const webhook = await requirePaymentProvider(context).readWebhook(http.req.raw);
    if (!webhook) throw new ApiError(400, "BAD_SIGNATURE", "The provider did not sign this.");
    if (!webhook.chargeId) return http.json({});

    const payment = await findPaymentOfCharge(context.db, webhook.chargeId);
    if (payment) await confirmPayment(context, payment);
    return http.json({});
  });
