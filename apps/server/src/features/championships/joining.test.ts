import { runOf, startChampionship } from "@stomp/dev/testing/championships";
import { START_MS } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

const A_MONTH = { endAtMs: START_MS + 30 * DAY_MS };

/** One place, which the athlete holds and has yet to pay for. It starts tomorrow. */
async function reservedPlace() {
  const event = await startChampionship({
    feeCents: 1500,
    capacity: 1,
    startAtMs: START_MS + DAY_MS,
  });
  const athlete = await event.addAthlete();
  await athlete.join();
  const checkPayment = async ({ id }) => (await athlete.api.payments.check({ id })).state;
  return { ...event, athlete, checkPayment };
}

test("an entry is pending, and out of the standings, until its payment is confirmed", async () => {
  const { athlete, listStandings } = await reservedPlace();

  await athlete.pay("delay");

  expect((await athlete.readEntry())?.state).toBe("pending");
  expect(await listStandings()).toEqual([]);
});

test("a rejected payment can be tried again", async () => {
  const { athlete } = await reservedPlace();
  await athlete.pay("reject");

  await athlete.pay("approve");

  expect((await athlete.readEntry())?.state).toBe("valid");
});

test("a double tap charges the server's fee once", async () => {
  const { id, athlete, server } = await reservedPlace();

  await Promise.all([athlete.championships.pay({ id }), athlete.championships.pay({ id })]);

  expect([...server.payments.charges.values()]).toMatchObject([{ amountCents: 1500 }]);
});

test("of two athletes who want the last place at once, one is refused before paying", async () => {
  const event = await startChampionship({ feeCents: 1500, capacity: 1 });
  const rivals = [await event.addAthlete(), await event.addAthlete()];

  const outcomes = await Promise.allSettled(rivals.map((rival) => rival.join()));

  expect(outcomes.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { code: "CHAMPIONSHIP_FULL" } },
  ]);
});

test("a late payment is honoured while the place is free", async () => {
  const { athlete, server } = await reservedPlace();
  const payment = await athlete.pay("delay");
  await server.passMinutes(31);

  server.payments.decide("approve", payment.id);
  await server.passMinutes(1);

  expect((await athlete.readEntry())?.state).toBe("valid");
});

test("a late payment is refunded once the place has gone", async () => {
  const { athlete, server, addEntrant, checkPayment } = await reservedPlace();
  const payment = await athlete.pay("delay");
  server.clock.advance(30 * 60_000);
  await addEntrant();

  server.payments.decide("approve", payment.id);

  expect(await checkPayment(payment)).toBe("refunded");
});

test("withdrawing before the start refunds the fee", async () => {
  const { id, athlete, checkPayment } = await reservedPlace();
  const payment = await athlete.pay();

  await athlete.championships.withdraw({ id });

  expect(await checkPayment(payment)).toBe("refunded");
  expect(await athlete.readEntry()).toBeNull();
});

test("withdrawing after the start refunds nothing", async () => {
  const { id, athlete, terms, passTo, checkPayment } = await reservedPlace();
  const payment = await athlete.pay();
  await passTo(terms.startAtMs);

  await athlete.championships.withdraw({ id });

  expect(await checkPayment(payment)).toBe("paid");
});

test("withdrawing after the start is final", async () => {
  const { id, athlete, terms, passTo } = await reservedPlace();
  await athlete.pay();
  await passTo(terms.startAtMs);

  await athlete.championships.withdraw({ id });

  await expect(athlete.join()).rejects.toMatchObject({ code: "WITHDRAWN" });
});

test("cancelling refunds the fee, after the start too", async () => {
  const { id, athlete, organiser, terms, passTo, checkPayment } = await reservedPlace();
  const payment = await athlete.pay();
  await passTo(terms.startAtMs);

  await organiser.cancel({ id });

  expect(await checkPayment(payment)).toBe("refunded");
});

test("a payment that arrives after a cancellation is refunded", async () => {
  const { id, athlete, organiser, server, checkPayment } = await reservedPlace();
  const payment = await athlete.pay("delay");
  await organiser.cancel({ id });

  server.payments.decide("approve", payment.id);

  expect(await checkPayment(payment)).toBe("refunded");
});

test("deleting the account before the start refunds the fee", async () => {
  const { athlete, server } = await reservedPlace();
  await athlete.pay();

  await athlete.api.account.delete();
  await server.passMinutes(1);

  expect(await server.db.selectFrom("payment").select("state").execute()).toEqual([
    { state: "refunded" },
  ]);
});

test("championships are refused once the trial has expired", async () => {
  const event = await startChampionship(A_MONTH);
  const [entrant, outsider] = [await event.addEntrant(), await event.addAthlete()];

  event.server.clock.advance(15 * DAY_MS);

  const refusal = { code: "SUBSCRIPTION_REQUIRED" };
  await expect(outsider.championships.list({ shelf: "current" })).rejects.toMatchObject(refusal);
  await expect(outsider.join()).rejects.toMatchObject(refusal);
  await expect(entrant.submit()).rejects.toMatchObject(refusal);
});

test("a paid entry can be finished after the trial has expired", async () => {
  const event = await startChampionship({ ...A_MONTH, feeCents: 1500 });
  const athlete = await event.addEntrant();
  event.server.clock.advance(15 * DAY_MS);

  await athlete.upload(runOf(1000));
  await athlete.submit();

  expect(await athlete.readEntry()).toMatchObject({ state: "valid", score: 1000 });
  expect((await athlete.championships.list({ shelf: "paid" })).items).toHaveLength(1);
});
