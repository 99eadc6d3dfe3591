import { RESERVATION_MS, type ChargeStatus } from "@stomp/rules/payments/payment";
import { MINUTE_MS, SECOND_MS } from "@stomp/rules/time";
import Stripe from "stripe";
import * as z from "zod";
import { readOptionalVariables, type Environment } from "../../settings";
import type { NewCharge, PaymentProvider } from "./paymentProvider";

const TIMEOUT_MS = 8 * SECOND_MS;
/** Stripe refuses a page that would last under 30 minutes from the moment it gets the request. */
const PAGE_LIFE_MS = RESERVATION_MS + 2 * MINUTE_MS;

export function createStripe(environment: Environment): PaymentProvider | null {
  const values = readOptionalVariables(environment, {
    STRIPE_SECRET_KEY: z.string(),
    STRIPE_WEBHOOK_SECRET: z.string(),
  });
  if (!values) return null;
  return stripeCheckout(
    new Stripe(values.STRIPE_SECRET_KEY, { timeout: TIMEOUT_MS, telemetry: false }),
    values.STRIPE_WEBHOOK_SECRET,
  );
}

export function stripeCheckout(stripe: Stripe, webhookSecret: string): PaymentProvider {
  async function readSession(chargeId: string) {
    const session = await stripe.checkout.sessions.retrieve(chargeId, {
      expand: ["payment_intent"],
    });
    return { session, intent: session.payment_intent as Stripe.PaymentIntent | null };
  }

  return {
    async createCharge(charge) {
      const { id, url } = await stripe.checkout.sessions.create(sessionFor(charge), {
        idempotencyKey: charge.paymentId,
      });
      if (!url) throw new Error("Stripe returned a session without a page.");
      return { chargeId: id, url };
    },

    async getStatus(chargeId) {
      const { session, intent } = await readSession(chargeId);
      return statusOf(session, intent);
    },

    async refund(chargeId) {
      const { intent } = await readSession(chargeId);
      try {
        await stripe.refunds.create({ payment_intent: intent?.id });
      } catch (error) {
        const isRepeat =
          error instanceof Stripe.errors.StripeError && error.code === "charge_already_refunded";
        if (!isRepeat) throw error;
      }
    },

    async readWebhook(request) {
      const signature = request.headers.get("stripe-signature") ?? "";
      try {
        const { object } = stripe.webhooks.constructEvent(
          await request.text(),
          signature,
          webhookSecret,
        ).data;
        return { chargeId: object.object === "checkout.session" ? object.id : null };
      } catch (error) {
        if (error instanceof Stripe.errors.StripeSignatureVerificationError) return null;
        throw error;
      }
    },
  };
}

function sessionFor(charge: NewCharge): Stripe.Checkout.SessionCreateParams {
  const price = {
    currency: charge.currency.toLowerCase(),
    unit_amount: charge.amountCents,
    product_data: { name: charge.description },
  };
  return {
    mode: "payment",
    client_reference_id: charge.paymentId,
    line_items: [{ quantity: 1, price_data: price }],
    expires_at: Math.ceil((charge.createdAtMs + PAGE_LIFE_MS) / SECOND_MS),
    success_url: charge.returnUrl,
    cancel_url: charge.returnUrl,
  };
}

function statusOf(
  session: Stripe.Checkout.Session,
  intent: Stripe.PaymentIntent | null,
): ChargeStatus {
  if (session.payment_status === "paid") return "paid";
  if (session.status === "expired") return "expired";
  if (session.status === "open") return intent?.last_payment_error ? "declined" : "open";
  // With a bank debit or a voucher the page completes days before the money does or does not arrive.
  const hasFailed = intent?.status === "requires_payment_method" || intent?.status === "canceled";
  return hasFailed ? "failed" : "processing";
}
