import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { readLine, writeLine } from "./lines";
import { hasPhoneFallenBehind, phoneMessage, watchMessage, workoutLine } from "./messages";
import { readWorkoutFile } from "./workoutFile";

const exampleFile = (name: string) =>
  readFileSync(new URL(`examples/${name}`, import.meta.url), "utf8");

describe.each([
  ["fromWatch.txt", watchMessage],
  ["fromPhone.txt", phoneMessage],
  ["workout.txt", workoutLine],
])("%s", (name, schema) => {
  const lines = exampleFile(name).trim().split("\n");

  test.each(lines)("%s is written as it was read", (line) => {
    expect(writeLine(readLine(schema, line))).toBe(line);
  });

  test("has an example of every type", () => {
    const types = schema.options.map(({ shape }) => shape.type.value);

    expect(new Set(lines.map((line) => readLine(schema, line).type))).toEqual(new Set(types));
  });
});

test.each(["", "2 hello", "1 dance", "1 start sport=run", "1 start sport=golf sentAtMs=1"])(
  "'%s' is no message",
  (line) => {
    expect(readLine(watchMessage, line)).toBeNull();
  },
);

test("an unknown field is passed over", () => {
  expect(readLine(watchMessage, "1 hello battery=80")).toEqual({ type: "hello" });
});

test.each(["-5.0E-4", "-5e-04"])("a longitude near Greenwich may be written %s", (lon) => {
  expect(readLine(workoutLine, `1 sample atMs=1 lat=51.5 lon=${lon}`).lon).toBe(-0.0005);
});

test("a workout file gives its samples, pauses and distance", () => {
  const { workout } = readWorkoutFile(exampleFile("workout.txt"));

  expect(workout).toMatchObject({
    sport: "run",
    statedDistanceM: 11.5,
    samples: [{ lat: 38.72 }, { heartRateBpm: 152 }, { steps: 9 }],
    events: [{ kind: "pause" }, { kind: "resume" }],
  });
});

test("a line that a flat battery cut off is left out", () => {
  const whole = exampleFile("workout.txt");

  expect(readWorkoutFile(`${whole}1 sample atMs=18038`)).toEqual(readWorkoutFile(whole));
});

test.each([
  { phoneM: 0, watchM: 400, isBehind: false },
  { phoneM: 0, watchM: 401, isBehind: true },
  { phoneM: 8000, watchM: 10_000, isBehind: false },
  { phoneM: 7999, watchM: 10_000, isBehind: true },
])("a phone at $phoneM m of $watchM m is behind: $isBehind", ({ phoneM, watchM, isBehind }) => {
  expect(hasPhoneFallenBehind(phoneM, watchM)).toBe(isBehind);
});
