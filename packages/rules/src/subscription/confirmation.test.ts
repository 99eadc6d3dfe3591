import { expect, test } from "vitest";
import { HOUR_MS, MINUTE_MS } from "../time";
import { ageConfirmation, confirmedAt } from "./confirmation";

function holdsAfter(...clockReadingsMs: number[]): boolean {
  return clockReadingsMs.reduce(ageConfirmation, confirmedAt(0)).holds;
}

test("a confirmation holds at 71:59", () => {
  expect(holdsAfter(72 * HOUR_MS - MINUTE_MS)).toBe(true);
});

test("a confirmation has ended at 72:00", () => {
  expect(holdsAfter(72 * HOUR_MS)).toBe(false);
});

test("winding the clock back ends a confirmation", () => {
  expect(holdsAfter(70 * HOUR_MS, 10 * HOUR_MS)).toBe(false);
});

test("winding the clock back a minute does not revive a confirmation", () => {
  expect(holdsAfter(72 * HOUR_MS, 72 * HOUR_MS - MINUTE_MS)).toBe(false);
});

test("a small correction of the clock changes nothing", () => {
  expect(holdsAfter(HOUR_MS, HOUR_MS - MINUTE_MS)).toBe(true);
});
