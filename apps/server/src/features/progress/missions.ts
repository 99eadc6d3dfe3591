import type { WireRecord } from "@stomp/contract/sync/endpoints";
import { weekOf } from "@stomp/rules/calendar";
import {
  dealMissions,
  judgeMission,
  MISSION_PERIODS,
  missionIdOf,
  SIZING_DAYS,
  type Mission,
} from "@stomp/rules/progress/missions";
import { addDays, type Day } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { listRecords, storeRecords } from "../../records/records";
import { readMissionEfforts } from "./efforts";

/** The missions that have moved: among them those just completed, and those that no longer are. */
export type Verdicts = { changed: Mission[]; done: Mission[]; undone: Mission[] };

export async function dealMissingMissions(db: Db, userId: string, day: Day): Promise<void> {
  const dealt = await readMissionsOn(db, userId, day);
  const periods = MISSION_PERIODS.filter((period) => !dealt.some((each) => each.period === period));
  if (periods.length === 0) return;

  const efforts = await readMissionEfforts(db, userId, {
    from: addDays(weekOf(day).from, -SIZING_DAYS),
    to: day,
  });
  const missions = periods.flatMap((period) => dealMissions(period, day, efforts));
  await storeRecords(db, userId, missions.map(recordOfMission));
}

/** Judges the missions that run on a day by the activities that exist now. */
export async function judgeMissions(db: Db, userId: string, day: Day): Promise<Verdicts> {
  const verdicts: Verdicts = { changed: [], done: [], undone: [] };
  const missions = await readMissionsOn(db, userId, day);
  if (missions.length === 0) return verdicts;

  const efforts = await readMissionEfforts(db, userId, weekOf(day));
  for (const before of missions) {
    const after = judgeMission(before, efforts);
    if (after.progress !== before.progress) verdicts.changed.push(after);
    if (after.doneOn && !before.doneOn) verdicts.done.push(after);
    if (before.doneOn && !after.doneOn) verdicts.undone.push(after);
  }
  return verdicts;
}

async function readMissionsOn(db: Db, userId: string, day: Day): Promise<Mission[]> {
  const records = await listRecords(db, {
    userId,
    kind: "mission",
    days: { from: day, to: weekOf(day).to },
  });
  return records.map(({ body }) => body).filter(({ firstDay }) => firstDay <= day);
}

export function recordOfMission(body: Mission): WireRecord {
  return { kind: "mission", id: missionIdOf(body), day: body.lastDay, body };
}
