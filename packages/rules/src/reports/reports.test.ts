import { expect, test } from "vitest";
import { reportCsv } from "./csv";
import { periodOf, stepPeriod } from "./periods";
import { totalsOf, valueOf, type Entries } from "./totals";

const [MONDAY, TUESDAY] = ["2027-03-01", "2027-03-02"];

function buildTotals(entries: Partial<Entries>) {
  return totalsOf({
    activities: [],
    weighIns: [],
    meals: [],
    drinks: [],
    stepCounts: [],
    moods: [],
    ...entries,
  });
}

function buildRun(overrides: Partial<Entries["activities"][0]> = {}): Entries["activities"][0] {
  return {
    day: MONDAY,
    sport: "run",
    status: "saved",
    distanceM: 5000,
    movingS: 1500,
    trainingLoad: 50,
    cells: { captured: 7 },
    ...overrides,
  };
}

test("the month before March of a leap year ends on 29 February", () => {
  expect(stepPeriod(periodOf("month", "2028-03-31"), -1)).toEqual({
    kind: "month",
    from: "2028-02-01",
    to: "2028-02-29",
  });
});

test("a ride adds distance and leaves the running pace alone", () => {
  const totals = buildTotals({
    activities: [buildRun(), buildRun({ sport: "cycle", distanceM: 12_000 })],
  });

  expect(valueOf("distanceM", [totals])).toBe(17_000);
  expect(valueOf("runSpeedMps", [totals])).toBe(5000 / 1500);
});

test("a flagged activity counts for nothing", () => {
  const totals = buildTotals({ activities: [buildRun({ status: "flagged" })] });

  expect(valueOf("distanceM", [totals])).toBeNull();
});

test("steps from the phone and the health store are compared, not added", () => {
  const totals = buildTotals({
    stepCounts: [
      { day: MONDAY, steps: 2000 },
      { day: MONDAY, steps: 2500 },
    ],
  });

  expect(valueOf("steps", [totals])).toBe(2500);
});

test("an average over months weighs each by its logged days", () => {
  const march = buildTotals({
    drinks: [
      { day: MONDAY, ml: 1000 },
      { day: TUESDAY, ml: 1000 },
    ],
  });
  const april = buildTotals({ drinks: [{ day: "2027-04-01", ml: 2500 }] });

  expect(valueOf("waterMl", [march, april, buildTotals({})])).toBe(1500);
});

test("the CSV has a row a day, with empty cells where nothing was logged", () => {
  const totals = buildTotals({ activities: [buildRun()], weighIns: [{ day: MONDAY, kg: 93.5 }] });

  expect(reportCsv([{ day: MONDAY, totals }]).split("\r\n")[1]).toBe(
    "2027-03-01,5000,1500,300,50,7,93.5,,,,",
  );
});
