import fc from "fast-check";
import { expect, test } from "vitest";
import { MINUTE_MS } from "./time";
import { instantOf, wallClockAt } from "./wallClock";

function utcOf(day: string, hour: number, timeZone: string): string {
  return new Date(instantOf({ day, minuteOfDay: hour * 60 }, timeZone)).toISOString();
}

test("22:00 in São Paulo is 01:00 of the next day in UTC", () => {
  expect(utcOf("2027-03-02", 22, "America/Sao_Paulo")).toBe("2027-03-03T01:00:00.000Z");
});

test("a time that the spring change skips moves forward with the clock", () => {
  expect(utcOf("2027-03-14", 2.5, "America/New_York")).toBe("2027-03-14T07:30:00.000Z");
});

test("a time that the autumn change repeats is its first occurrence", () => {
  expect(utcOf("2027-11-07", 1.5, "America/New_York")).toBe("2027-11-07T05:30:00.000Z");
});

test("any time that a clock has shown leads to an instant at which it shows it", () => {
  const zones = ["Europe/Lisbon", "Australia/Lord_Howe", "Asia/Kathmandu", "America/Santiago"];
  const minutes = fc.integer({ min: 29_000_000, max: 31_000_000 });
  const property = fc.property(minutes, fc.constantFrom(...zones), (minute, zone) => {
    const shown = wallClockAt(minute * MINUTE_MS, zone);
    expect(wallClockAt(instantOf(shown, zone), zone)).toEqual(shown);
  });
  fc.assert(property, { seed: 5 });
});
