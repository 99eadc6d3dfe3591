import { expect, test } from "vitest";
import { totalsOf } from "./totals";

const TERMS = { shippingCents: 500, freeShippingFromCents: 5000 };

test("shipping is charged below the threshold", () => {
  expect(totalsOf([{ priceCents: 4999, quantity: 1 }], TERMS, 0).moneyCents).toBe(5499);
});

test("shipping is free from the threshold on", () => {
  expect(totalsOf([{ priceCents: 2500, quantity: 2 }], TERMS, 0).moneyCents).toBe(5000);
});

test("credits cover shipping too, and no more than the total", () => {
  expect(totalsOf([{ priceCents: 1000, quantity: 1 }], TERMS, 9000)).toMatchObject({
    creditsCents: 1500,
    moneyCents: 0,
  });
});

test("credits never leave a rest too small to charge", () => {
  expect(totalsOf([{ priceCents: 5000, quantity: 1 }], TERMS, 4990)).toMatchObject({
    creditsCents: 4900,
    moneyCents: 100,
  });
});
