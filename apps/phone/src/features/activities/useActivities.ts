import type { Activity } from "@stomp/contract/activities/schemas";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import type { DayRange } from "@stomp/rules/calendar";
import { boundsOf, centreOf, type Position } from "@stomp/rules/geo";
import { sumOf } from "@stomp/rules/lists";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useLocalQuery } from "../../data/hooks";
import { findRecord, listRecords, type LocalRecord } from "../../data/records";
import type { Session } from "../../data/session";
import { CELLS, type Cell } from "../territory/cellCache";
import { latestFirst, readLatestActivities } from "./activityQueries";
import { estimateActivity } from "./estimate";
import { findStoredTrack, loadTrack } from "./localActivities";

export type ActivityRecord = LocalRecord<"activity">;

/** How many activities back to look for one with a track. */
const PLACE_SEARCH_COUNT = 20;

export function useLatestActivities(count: number) {
  return useLocalQuery({
    key: ["latestActivities", count],
    topics: ["activity"],
    read: (session) => readLatestActivities(session, count),
    keepsLastResult: true,
  });
}

/** The latest first, unsent ones included. */
export function useActivitiesIn(days: DayRange): UseQueryResult<Activity[]> {
  return useLocalQuery({
    key: ["activitiesIn", days],
    topics: ["activity"],
    read: (session) => readActivitiesIn(session, days),
    keepsLastResult: true,
  });
}

export async function readActivitiesIn(
  { db }: Pick<Session, "db">,
  days: DayRange,
): Promise<Activity[]> {
  return (await listRecords(db, "activity", { days })).sort(latestFirst).map(({ body }) => body);
}

export function useTrack(id: string) {
  return useLocalQuery({
    key: ["track", id],
    topics: [],
    read: (session) => loadTrack(session, id),
  });
}

/** The cells as an activity will likely leave them, for as long as the server has not seen it. */
export function useUnsentCells(activity: Activity): Cell[] | undefined {
  async function read(session: Session): Promise<Cell[]> {
    const stored = await findStoredTrack(session, activity.id);
    if (!stored || stored.isUploaded) return [];
    const draft = { ...activity, details: activity, track: decodeTrack(stored.bytes) };
    return (await estimateActivity(session, draft)).crossedCells;
  }
  const key = ["unsentCells", activity.id, activity.sport, activity.cuts];
  return useLocalQuery({ key, topics: ["activity", CELLS], read }).data;
}

/** The middle of the latest track. */
export function useLatestPlace(): Position | null {
  const sketch = useLatestActivities(PLACE_SEARCH_COUNT).data?.find(
    ({ body }) => body.sketch.length > 0,
  )?.body.sketch;
  return useMemo(() => {
    const bounds = boundsOf(decodeSketch(sketch ?? []).flat());
    return bounds && centreOf(bounds);
  }, [sketch]);
}

/** The estimated XP of activities that the server has not seen. */
export function useUnsentXp(): number {
  async function read({ db }: Session): Promise<number> {
    const unsent = await db.read<{ activityId: string }>(
      "SELECT activityId FROM track WHERE isUploaded = 0",
    );
    const records = await Promise.all(
      unsent.map(({ activityId }) => findRecord(db, "activity", activityId)),
    );
    return sumOf(records, (record) => (record?.syncState === "queued" ? record.body.xp.total : 0));
  }
  return useLocalQuery({ key: ["unsentXp"], topics: ["activity"], read }).data ?? 0;
}
