import { expect, test } from "vitest";
import { zeppDetail, zeppWorkoutOf } from "./zeppWorkout";

function workoutWith(series) {
  const summary = { type: "OUTDOOR_RUN", startTime: 100, endTime: 200 };
  const detail = {
    startTime: 100,
    samplingTime: "9;3;2;",
    latitudeLongitude: "3872000000,-914000000;;5000,-3000",
  };
  return zeppWorkoutOf(summary, zeppDetail.parse({ ...detail, ...series }));
}

test("a missing fix keeps its place in time", () => {
  expect(workoutWith({}).samples).toMatchObject([
    { atMs: 109_000, lat: 38.72, lon: -9.14 },
    { atMs: 114_000, lat: 38.72005, lon: -9.14003 },
  ]);
});

test("altitude is in centimetres, or marked absent", () => {
  expect(
    workoutWith({ altitude: "6250;0;-2000000" }).samples.map(({ altitudeM }) => altitudeM),
  ).toEqual([62.5, undefined]);
});

test("heart rates are differences, and an empty time is one second", () => {
  expect(
    workoutWith({ heartRate: "9,80;4,10;,-4;,-1;" }).samples.map(
      ({ heartRateBpm }) => heartRateBpm,
    ),
  ).toEqual([80, 86]);
});

test("a pause is its start and its length", () => {
  expect(workoutWith({ pause: "120, 30, 1, 2, 2;" }).events).toEqual([
    { kind: "pause", atMs: 120_000 },
    { kind: "resume", atMs: 150_000 },
  ]);
});
