import { expect, test } from "vitest";
import { addDays, type Day } from "../time";
import { estimateCycle } from "./cycle";

function periodsFrom(starts: Day[], loggedDays = [0, 1, 2, 3]) {
  return starts.flatMap((start) =>
    loggedDays.map((offset) => ({ day: addDays(start, offset), flow: "medium" as const })),
  );
}

test("spotting alone gives no estimate", () => {
  expect(estimateCycle([{ day: "2027-01-01", flow: "spotting" }])).toBeNull();
});

test("after one period a typical cycle is assumed", () => {
  expect(estimateCycle(periodsFrom(["2027-01-01"]))).toMatchObject({
    nextPeriod: { from: "2027-01-29" },
    cycleCount: 0,
  });
});

test("the next period follows the athlete's own cycle and length", () => {
  const estimate = estimateCycle(periodsFrom(["2027-01-01", "2027-01-31", "2027-03-02"]));

  expect(estimate?.nextPeriod).toEqual({ from: "2027-04-01", to: "2027-04-04" });
});

test("days left out in the middle of a period do not split it", () => {
  expect(estimateCycle(periodsFrom(["2027-01-01"], [0, 4]))?.lastStart).toBe("2027-01-01");
});

test("a period that was never logged does not stretch the estimate", () => {
  const estimate = estimateCycle(periodsFrom(["2027-01-01", "2027-01-28", "2027-03-23"]));

  expect(estimate?.cycleDays).toBe(27);
});
