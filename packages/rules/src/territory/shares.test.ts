import fc from "fast-check";
import { expect, test } from "vitest";
import { START_MS } from "../testing/tracks";
import { DAY_MS } from "../time";
import { metresOfWeight, metresToOwn, outcomeOf, ownerOf, standingOf } from "./shares";

const onDay = (day) => START_MS + day * DAY_MS;
const ran = (holderId, metres, day = 0) => ({ holderId, metres, endAtMs: onDay(day) });
const metresOn = (day, runs) =>
  standingOf(runs, onDay(day)).holders.map(({ weight }) => metresOfWeight(weight));
const ownerOn = (day, runs) => ownerOf(standingOf(runs, onDay(day)));

test("300 m counts 150 on day 15", () => {
  expect(metresOn(15, [ran("a", 300)])).toEqual([150]);
});

test("nothing is left on day 30", () => {
  expect(metresOn(30, [ran("a", 300)])).toEqual([]);
});

test("decay changes the owner without any upload", () => {
  const runs = [ran("a", 300), ran("b", 150, 10)];

  expect(metresOn(21, runs)).toEqual([95, 90]);
  expect([ownerOn(19, runs), ownerOn(21, runs)]).toEqual(["a", "b"]);
});

test("40/35/25 has an owner", () => {
  expect(ownerOn(0, [ran("a", 40), ran("b", 35), ran("c", 25)])).toBe("a");
});

test("39/31/30 has no owner", () => {
  expect(ownerOn(0, [ran("a", 39), ran("b", 31), ran("c", 30)])).toBeNull();
});

test("10% is partial domain and 9% is not", () => {
  expect(metresOn(0, [ran("a", 81), ran("b", 10), ran("c", 9)])).toEqual([81, 10]);
});

test("a tie goes to whoever's activity ended first", () => {
  expect(ownerOn(0, [ran("a", 100, 0.2), ran("b", 100, 0.1)])).toBe("b");
});

test.each([
  ["captured", [ran("rival", 100)]],
  ["contested", [ran("rival", 200)]],
  ["defended", [ran("me", 10)]],
])("150 m more can leave a cell %s", (outcome, before) => {
  expect(outcomeOf(ran("me", 150, 0.1), before, onDay(0))).toBe(outcome);
});

const anyRuns = fc.array(
  fc
    .tuple(fc.constantFrom("me", "b", "c", "d"), fc.integer({ min: 1, max: 400 }), fc.nat(35))
    .map((run) => ran(...run)),
);

test("the order of contributions never changes the standing", () => {
  const isOrderless = fc.property(anyRuns, (runs) => {
    expect(standingOf([...runs].reverse(), onDay(35))).toEqual(standingOf(runs, onDay(35)));
  });

  fc.assert(isOrderless, { seed: 1 });
});

test("the metres said to take a cell are just enough", () => {
  const isJustEnough = fc.property(anyRuns, (runs) => {
    const rivals = runs.filter((run) => run.holderId !== "me");
    const { holders, totalWeight } = standingOf(rivals, onDay(36));
    const neededM = metresToOwn(0, holders[0]?.weight ?? 0, totalWeight);

    expect(ownerOn(36, [...rivals, ran("me", neededM, 36)])).toBe("me");
    expect(ownerOn(36, [...rivals, ran("me", neededM - 1, 36)])).not.toBe("me");
  });

  fc.assert(isJustEnough, { seed: 1 });
});
