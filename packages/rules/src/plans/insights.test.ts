import { expect, test } from "vitest";
import { buildRun } from "../testing/training";
import { addDays } from "../time";
import { insightsOf } from "./insights";
import { calendarOf, type Mark } from "./marks";
import type { PlannedSession } from "./plan";
import type { Training } from "./recentRunning";

const TODAY = "2027-03-29";
const ago = (days: number) => addDays(TODAY, -days);

/** Two runs a week for four weeks, those of the latest days changed. */
function month(changedDays = 0, change: Partial<Training> = {}) {
  return [1, 4, 8, 11, 15, 18, 22, 25].map((days) =>
    buildRun({ day: ago(days), ...(days < changedDays && change) }),
  );
}

/** A 10 km plan whose easy runs were one and four days ago. */
function planWith({ runs = [] as Training[], marks = [] as Mark[], daysToRace = 60 }) {
  const raceDay = addDays(TODAY, daysToRace);
  const planned: PlannedSession[] = [
    { day: ago(4), kind: "easy", distanceM: 5000 },
    { day: ago(1), kind: "easy", distanceM: 5000 },
    { day: raceDay, kind: "race", distanceM: 10_000 },
  ];
  return { goalM: 10_000 as const, raceDay, vdot: 50, sessions: calendarOf(planned, marks, runs) };
}

test("steady training gives no card", () => {
  expect(insightsOf(month(), planWith({ runs: month() }), TODAY)).toEqual([]);
});

test("a week at one and a half times the usual load is a jump", () => {
  expect(insightsOf(month(7, { trainingLoad: 60 }), null, TODAY)).toEqual([
    { kind: "loadJump", weekLoad: 120, usualLoad: 80 },
  ]);
});

test("two quicker weeks are a pace trend", () => {
  expect(insightsOf(month(14, { movingS: 1700 }), null, TODAY)).toMatchObject([{ kind: "faster" }]);
});

test("two easy sessions above the easy pace are too fast", () => {
  const plan = planWith({ runs: month(7, { movingS: 1300 }) });

  expect(insightsOf([], plan, TODAY)).toMatchObject([
    { kind: "easyTooFast", speedMps: 5000 / 1300 },
  ]);
});

test("a second painful session is repeated pain", () => {
  const marks = [ago(4), ago(1)].map((day): Mark => ({
    sessionKey: day,
    status: "pain",
    markedOn: day,
    markedAtMs: 0,
  }));

  expect(insightsOf([], planWith({ marks }), TODAY)).toEqual([
    { kind: "repeatedPain", painCount: 2 },
  ]);
});

test.each([
  [8000, "ready"],
  [6000, "notReady"],
])("a week before 10 km, a longest run of %i m is %s", (distanceM, kind) => {
  const runs = month(30, { distanceM, movingS: 3000 });

  expect(insightsOf(runs, planWith({ runs, daysToRace: 7 }), TODAY)).toMatchObject([{ kind }]);
});
