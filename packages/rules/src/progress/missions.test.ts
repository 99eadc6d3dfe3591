import { expect, test } from "vitest";
import { daysOf, lastDays } from "../calendar";
import {
  dealMissions,
  judgeMission,
  MISSION_KINDS,
  missionState,
  type MissionEffort,
} from "./missions";

const MONDAY = "2027-03-01";
const FOUR_WEEKS_BEFORE = daysOf(lastDays(28, "2027-02-28"));

function run(day: string, distanceM = 5000): MissionEffort {
  const gains = { ascentM: 0, captureCount: 0, newCellCount: 0 };
  return { sport: "run", source: "gps", status: "saved", day, distanceM, movingS: 1800, ...gains };
}

const weeklyDistance = (efforts: MissionEffort[] = []) =>
  dealMissions("week", MONDAY, efforts).find(({ kind }) => kind === "distance");

test("a newcomer is asked for 6 km in a week", () => {
  expect(weeklyDistance().target).toBe(6000);
});

test("someone who runs 35 km a week is asked for 37", () => {
  expect(weeklyDistance(FOUR_WEEKS_BEFORE.map((day) => run(day))).target).toBe(37_000);
});

test("running in the week itself does not raise its target", () => {
  expect(weeklyDistance([run(MONDAY, 42_000)]).target).toBe(6000);
});

test("no mission asks for seven days of a week", () => {
  const efforts = daysOf(lastDays(70, "2027-03-28")).map((day) => run(day));
  const missions = ["2027-03-01", "2027-03-08"].flatMap((day) =>
    dealMissions("week", day, efforts),
  );

  expect(missions.find(({ kind }) => kind === "days").target).toBe(6);
});

test("four weeks bring every kind of mission", () => {
  const missions = FOUR_WEEKS_BEFORE.flatMap((day) => dealMissions("week", day, []));

  expect(new Set(missions.map(({ kind }) => kind))).toEqual(new Set(MISSION_KINDS));
});

test("a mission is done on the day that reaches its target", () => {
  const efforts = [run("2027-03-06"), run("2027-03-04"), run("2027-03-02")];

  expect(judgeMission(weeklyDistance(), efforts)).toMatchObject({
    progress: 15_000,
    doneOn: "2027-03-04",
  });
});

test("a mission expires after its last day", () => {
  expect(missionState(weeklyDistance(), "2027-03-07")).toBe("open");
  expect(missionState(weeklyDistance(), "2027-03-08")).toBe("expired");
});
