import fc from "fast-check";
import { expect, test } from "vitest";
import { MARATHON_M } from "../activities/bestEfforts";
import { isInRange, weekdayOf } from "../calendar";
import { sumOf } from "../lists";
import { addDays, daysBetween } from "../time";
import { earliestRaceDay, makePlan } from "./makePlan";
import { calendarOf, MARK_STATUSES, type Mark } from "./marks";
import { GOALS_M, isHard, type PlannedSession, type PlanRequest, type Programme } from "./plan";
import { stepsOf } from "./steps";

const MONDAY = "2027-01-11";

const athletes = fc.record({
  goalM: fc.constantFrom(...GOALS_M),
  startDay: fc.nat(400).map((count) => addDays(MONDAY, count)),
  weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 2, maxLength: 6 }),
  longestM: fc.oneof(fc.nat(6000), fc.nat(45_000)),
  weeklyM: fc.nat(130_000),
});

function forEveryPlan(
  check: (plan: Programme, request: PlanRequest) => void,
  fixed: Partial<PlanRequest> = {},
) {
  const property = fc.property(athletes, fc.nat(120), (athlete, spareDays) => {
    const request = withSpareDays({ ...athlete, ...fixed }, spareDays);
    check(makePlan(request)!, request);
  });
  fc.assert(property, { seed: 8, numRuns: 150 });
}

function withSpareDays(athlete: Omit<PlanRequest, "raceDay">, spareDays: number): PlanRequest {
  return { ...athlete, raceDay: addDays(earliestRaceDay(athlete), spareDays) };
}

function trainingOf({ sessions }: Programme) {
  return sessions.filter(({ kind }) => kind !== "race");
}

function weeklyMetresOf(plan: Programme) {
  return plan.weeks
    .filter(({ number }) => number > 0)
    .map((week) =>
      sumOf(trainingOf(plan), ({ day, distanceM }) => (isInRange(day, week) ? distanceM : 0)),
    );
}

function thirdHardDaysOf(sessions: PlannedSession[]) {
  const hardDays = new Set(sessions.filter(({ kind }) => isHard(kind)).map(({ day }) => day));
  return [...hardDays].filter(
    (day) => hardDays.has(addDays(day, -1)) && hardDays.has(addDays(day, -2)),
  );
}

test("no run outgrows the longest of the 30 days before it by more than the limit", () => {
  forEveryPlan((plan, { startDay, longestM }) => {
    const oldestCountedRun = { day: addDays(startDay, -20), distanceM: longestM };
    const runs = [oldestCountedRun, ...trainingOf(plan)];

    const tooLong = trainingOf(plan).filter(({ day, distanceM }) => {
      const before = { from: addDays(day, -30), to: addDays(day, -1) };
      const recentM = Math.max(
        0,
        ...runs.map((run) => (isInRange(run.day, before) ? run.distanceM : 0)),
      );
      return distanceM > recentM + (recentM < 5000 ? 1000 : Math.max(2000, recentM * 0.1));
    });

    expect(tooLong).toEqual([]);
  });
});

test("every fourth week is lighter than the week before it", () => {
  forEveryPlan((plan) => {
    const weeks = weeklyMetresOf(plan);

    expect(weeks.filter((metres, index) => index % 4 === 3 && metres >= weeks[index - 1]!)).toEqual(
      [],
    );
  });
});

test("a marathon's last three weeks step down and lie 40 to 60% under its peak", () => {
  forEveryPlan(
    (plan) => {
      const weeks = weeklyMetresOf(plan);
      const taper = weeks.slice(-3);

      const cut = 1 - sumOf(taper, (metres) => metres) / (3 * Math.max(...weeks));

      expect(cut).toBeGreaterThanOrEqual(0.4);
      expect(cut).toBeLessThanOrEqual(0.6);
      expect(taper).toEqual([...taper].sort((a, b) => b - a));
    },
    { goalM: MARATHON_M },
  );
});

test("training falls on the chosen weekdays, between the start and the race", () => {
  forEveryPlan((plan, { weekdays, startDay, raceDay }) => {
    const strays = trainingOf(plan).filter(
      ({ day }) => !weekdays.includes(weekdayOf(day)) || day < startDay || day >= raceDay,
    );

    expect(strays).toEqual([]);
  });
});

test("the steps of a run add up to its distance", () => {
  forEveryPlan(({ sessions }) => {
    const runs = sessions.filter(({ kind }) => kind !== "walkRun");

    const steppedM = runs.map((run) => sumOf(stepsOf(run, null), ({ length }) => Math.abs(length)));

    expect(steppedM).toEqual(runs.map(({ distanceM }) => distanceM));
  });
});

test("no third hard day in a row appears, before or after any sequence of marks and undos", () => {
  const statuses = fc.constantFrom("missed" as const, "missed" as const, ...MARK_STATUSES, null);
  const changes = fc.array(
    fc.record({ place: fc.nat(12), status: statuses, daysLate: fc.nat(4) }),
    { maxLength: 25, size: "max" },
  );

  const property = fc.property(athletes, fc.nat(40), changes, (athlete, spareDays, sequence) => {
    const { sessions } = makePlan(withSpareDays(athlete, spareDays))!;
    const marks = new Map<string, Mark>();
    let calendar = calendarOf(sessions, []);
    expect(thirdHardDaysOf(calendar)).toEqual([]);

    for (const [markedAtMs, { place, status, daysLate }] of sequence.entries()) {
      // Marks crowd into the last hard sessions, where moves can collide.
      const hard = calendar.filter(({ kind }) => isHard(kind));
      const { key, day } = hard.at(-1 - (place % hard.length))!;
      if (status)
        marks.set(key, { sessionKey: key, status, markedOn: addDays(day, daysLate), markedAtMs });
      else marks.delete(key);
      calendar = calendarOf(sessions, [...marks.values()]);
      expect(thirdHardDaysOf(calendar.filter((session) => session.status !== "missed"))).toEqual(
        [],
      );
    }
  });
  fc.assert(property, { seed: 8, numRuns: 150 });
});

const beginner = { startDay: MONDAY, weekdays: [0, 2, 5], longestM: 0, weeklyM: 0 };

test("a beginner starts with walk-runs of one minute", () => {
  const { sessions } = makePlan({ ...beginner, goalM: 5000, raceDay: "2027-04-04" })!;

  expect(stepsOf(sessions[0]!, null)[1]).toMatchObject({
    kind: "run",
    length: 60,
    measure: "movingS",
  });
});

test("a first marathon in eight weeks is refused, and takes over half a year", () => {
  const request = { ...beginner, goalM: MARATHON_M, raceDay: addDays(MONDAY, 55) } as const;

  expect(makePlan(request)).toBeNull();
  expect(daysBetween(MONDAY, earliestRaceDay(request))).toBeGreaterThan(183);
});

test("the first week is about what the athlete runs now", () => {
  const runner = { startDay: MONDAY, weekdays: [1, 3, 5, 6], longestM: 10_000, weeklyM: 28_000 };

  const [firstWeekM] = weeklyMetresOf(
    makePlan({ ...runner, goalM: MARATHON_M, raceDay: "2027-06-13" })!,
  );

  expect(Math.abs(firstWeekM! - runner.weeklyM)).toBeLessThanOrEqual(2800);
});
