import { expect, test } from "vitest";
import { minutesBefore, nextInstantOf, occurrencesIn, timesBetween } from "./occurrences";

const [MONDAY, THURSDAY, SUNDAY] = [0, 3, 6];
const FORTNIGHT = { from: "2027-03-01", to: "2027-03-14" };

test("a single workout happens on its day", () => {
  expect(occurrencesIn({ day: "2027-03-03", weekdays: [] }, FORTNIGHT)).toEqual(["2027-03-03"]);
});

test("a weekly workout happens on its weekdays from its first day on", () => {
  const days = occurrencesIn({ day: "2027-03-03", weekdays: [MONDAY, THURSDAY] }, FORTNIGHT);

  expect(days).toEqual(["2027-03-04", "2027-03-08", "2027-03-11"]);
});

test("Monday at 07:00 stays at 07:00 after the clocks go forward", () => {
  const fridayMs = Date.parse("2027-03-26T12:00Z");

  const atMs = nextInstantOf({ weekday: MONDAY, minuteOfDay: 7 * 60 }, fridayMs, "Europe/Lisbon");

  expect(atMs).toBe(Date.parse("2027-03-29T07:00+01:00"));
});

test("an hour before Monday at 00:30 is Sunday at 23:30", () => {
  expect(minutesBefore({ weekday: MONDAY, minuteOfDay: 30 }, 60)).toEqual({
    weekday: SUNDAY,
    minuteOfDay: 23.5 * 60,
  });
});

test("times between 22:00 and 02:00 run through midnight", () => {
  const times = timesBetween({ fromMinute: 22 * 60, untilMinute: 2 * 60, everyHours: 2 });

  expect(times.map(({ minuteOfDay }) => minuteOfDay / 60)).toEqual([22, 0, 2]);
});
