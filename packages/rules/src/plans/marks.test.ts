import { expect, test } from "vitest";
import { buildRun } from "../testing/training";
import { calendarOf, movedKeyOf, type Mark, type MarkStatus } from "./marks";
import type { PlannedSession, SessionKind } from "./plan";

const march = (date: number) => `2027-03-${String(date).padStart(2, "0")}`;

/** Sessions of 10 km by their date in March, and a race on the 30th unless there is another. */
function planOf(kinds: Record<number, SessionKind>): PlannedSession[] {
  const withRace = Object.values(kinds).includes("race")
    ? kinds
    : { ...kinds, 30: "race" as const };
  return Object.entries(withRace).map(([date, kind]) => ({
    day: march(Number(date)),
    kind,
    distanceM: 10_000,
  }));
}

function mark(date: number, status: MarkStatus, markedOn = date): Mark {
  return { sessionKey: march(date), status, markedOn: march(markedOn), markedAtMs: markedOn };
}

function kilometresOf(plan: PlannedSession[], marks: Mark[]) {
  return calendarOf(plan, marks).map(({ distanceM }) => distanceM / 1000);
}

test("pain sets the seven days after the session to 70%", () => {
  const plan = planOf({ 1: "easy", 2: "easy", 8: "long", 9: "easy" });

  expect(kilometresOf(plan, [mark(1, "pain")])).toEqual([10, 7, 7, 10, 10]);
});

test("pain marked late counts its seven days from today", () => {
  const plan = planOf({ 1: "easy", 3: "easy", 11: "easy", 12: "easy" });

  expect(kilometresOf(plan, [mark(1, "pain", 4)])).toEqual([10, 10, 7, 10, 10]);
});

test("a second pain extends the window without compounding", () => {
  const plan = planOf({ 1: "easy", 3: "easy", 5: "easy", 10: "easy" });

  expect(kilometresOf(plan, [mark(1, "pain"), mark(3, "pain")])).toEqual([10, 7, 7, 7, 10]);
});

test("a race after pain keeps its distance and is singled out for advice", () => {
  const [, race] = calendarOf(planOf({ 1: "easy", 5: "race" }), [mark(1, "pain")]);

  expect(race).toMatchObject({ distanceM: 10_000, followsPain: true });
});

test("a missed session moves to the first rest day", () => {
  const [missed] = calendarOf(planOf({ 1: "tempo", 2: "easy" }), [mark(1, "missed")]);

  expect(missed!.movedTo).toBe(march(3));
});

test("a missed session never moves into the past", () => {
  const [missed] = calendarOf(planOf({ 1: "tempo" }), [mark(1, "missed", 5)]);

  expect(missed!.movedTo).toBe(march(5));
});

test("a missed hard session passes over a rest day between two hard days", () => {
  const [missed] = calendarOf(planOf({ 1: "long", 2: "tempo", 4: "intervals" }), [
    mark(1, "missed"),
  ]);

  expect(missed!.movedTo).toBe(march(5));
});

test("a missed session is dropped when no rest day comes before the race", () => {
  expect(calendarOf(planOf({ 1: "easy", 2: "race" }), [mark(1, "missed")])).toHaveLength(2);
});

test("a session missed twice moves only once", () => {
  const again = { ...mark(2, "missed"), sessionKey: movedKeyOf(march(1)) };

  const calendar = calendarOf(planOf({ 1: "easy" }), [mark(1, "missed"), again]);

  expect(calendar.map(({ status }) => status)).toEqual(["missed", "missed", "todo"]);
});

test("a run completes its day's session and a ride does not", () => {
  const activities = [buildRun({ day: march(1) }), buildRun({ day: march(2), sport: "cycle" })];

  const calendar = calendarOf(planOf({ 1: "easy", 2: "easy" }), [], activities);

  expect(calendar.map(({ status }) => status)).toEqual(["done", "todo", "todo"]);
});
