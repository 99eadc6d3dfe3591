import { Hono } from "hono";
import Stripe from "stripe";
import { expect, test } from "vitest";
import { stripeCheckout } from "./stripe";
import { serveLocally } from "./testing/serveLocally";

const SECRET = "whsec_test";

async function startStripe(session: object = { payment_intent: { id: "pi_1" } }) {
  const posts: object[] = [];
  const routes = new Hono()
    .get("/v1/checkout/sessions/cs_1", (http) =>
      http.json({ payment_status: "unpaid", ...session }),
    )
    .post("/v1/checkout/sessions", async (http) => {
      posts.push({ ...(await http.req.parseBody()), key: http.req.header("idempotency-key") });
      return http.json({ id: "cs_1", url: "https://checkout.example/cs_1" });
    })
    .post("/v1/refunds", async (http) => {
      if (posts.length > 0)
        return http.json(
          { error: { type: "invalid_request_error", code: "charge_already_refunded" } },
          400,
        );
      posts.push(await http.req.parseBody());
      return http.json({ id: "re_1" });
    });
  const stripe = new Stripe("sk_test_local", {
    host: "127.0.0.1",
    port: await serveLocally(routes),
    protocol: "http",
  });
  return { posts, provider: stripeCheckout(stripe, SECRET) };
}

function webhook(secret: string): Request {
  const payload = JSON.stringify({
    type: "checkout.session.completed",
    data: { object: { object: "checkout.session", id: "cs_1" } },
  });
  const headers = {
    "stripe-signature": Stripe.webhooks.generateTestHeaderString({ payload, secret }),
  };
  return new Request("https://stomp.example", { method: "POST", headers, body: payload });
}

test("a charge carries its amount, and its payment as the idempotency key", async () => {
  const { provider, posts } = await startStripe();

  await provider.createCharge({
    paymentId: "payment-1",
    amountCents: 4000,
    currency: "EUR",
    description: "Stomp",
    createdAtMs: 0,
    returnUrl: "https://stomp.example",
  });

  expect(posts).toMatchObject([
    {
      key: "payment-1",
      mode: "payment",
      "line_items[0][price_data][unit_amount]": "4000",
      "line_items[0][price_data][currency]": "eur",
    },
  ]);
});

test.each([
  ["open", { status: "open", payment_intent: null }],
  [
    "declined",
    { status: "open", payment_intent: { last_payment_error: { code: "card_declined" } } },
  ],
  ["processing", { status: "complete", payment_intent: { status: "processing" } }],
  ["failed", { status: "complete", payment_intent: { status: "requires_payment_method" } }],
  ["paid", { status: "complete", payment_status: "paid" }],
  ["expired", { status: "expired" }],
])("a session is read as %s", async (status, session) => {
  const { provider } = await startStripe(session);

  expect(await provider.getStatus("cs_1")).toBe(status);
});

test("a refund can be repeated", async () => {
  const { provider, posts } = await startStripe();

  await provider.refund("cs_1");
  await provider.refund("cs_1");

  expect(posts).toEqual([{ payment_intent: "pi_1" }]);
});

test("a webhook counts only with our secret's signature", async () => {
  const { provider } = await startStripe();

  expect(await provider.readWebhook(webhook(SECRET))).toEqual({ chargeId: "cs_1" });
  expect(await provider.readWebhook(webhook("whsec_other"))).toBeNull();
});
