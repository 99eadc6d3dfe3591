import { importedDetails } from "@stomp/contract/imports/schemas";
import { prepareWorkout } from "@stomp/rules/imports/prepareWorkout";
import type { Workout } from "@stomp/rules/imports/workout";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { linesOf } from "@stomp/rules/recording/path";
import { hasPosition, TrackError } from "@stomp/rules/recording/track";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import { addDays, utcDay } from "@stomp/rules/time";
import { listRecords } from "../../data/records";
import type { Session } from "../../data/session";
import type { HealthWorkout } from "../../device/imports";
import type { Sql } from "../../device/localDb";
import { wordingOf } from "../../i18n/wording";
import { findStoredTrack, saveActivity } from "../activities/localActivities";
import { followChanges, healthLink } from "./healthLink";

/** A recording that the store would not take is tried again for this long. */
const WRITE_BACK_DAYS = 7;

type RouteState = "none" | "locked" | "taken";

/** Saves the store's new workouts like any other activity, and gives their ids. */
export async function readWorkouts(session: Session): Promise<string[]> {
  const { db, device } = session;
  const activityIds: string[] = [];
  await followChanges(
    session,
    "healthWorkoutCursor",
    device.healthStore.readWorkouts,
    async ({ items }) => {
      for (const item of items.filter(({ origin }) => origin === "otherApp")) {
        // A workout comes again when its app changes it, which matters only if it has gained a route.
        const [seen] = await db.read<{ route: RouteState }>(
          "SELECT route FROM healthWorkout WHERE storeId = ?",
          [item.id],
        );
        if (seen?.route === "taken" || seen?.route === routeStateOf(item)) continue;
        const activityId = await saveWorkout(session, item.id, item.workout, routeStateOf(item));
        if (activityId) activityIds.push(activityId);
      }
    },
  );
  return activityIds;
}

export async function listLockedRoutes({ db }: Session): Promise<string[]> {
  const rows = await db.read<{ storeId: string }>(
    "SELECT storeId FROM healthWorkout WHERE route = 'locked'",
  );
  return rows.map(({ storeId }) => storeId);
}

/** Each workout is saved again. The server skips it as a duplicate and gives its track to the first. */
export async function unlockRoutes(session: Session): Promise<void> {
  for (const storeId of await listLockedRoutes(session)) {
    const workout = await session.device.healthStore.unlockRoute(storeId);
    if (!workout) return session.write([healthLink.name], (sql) => noteSeen(sql, storeId, "none"));
    await saveWorkout(session, storeId, workout, "taken");
  }
}

/** Writes what was recorded on this phone or its watch since the store was connected. */
export async function writeRecordings(session: Session): Promise<void> {
  const { db, device } = session;
  const connectedAtMs = (await healthLink.read(db))?.connectedAtMs ?? Infinity;
  const today = utcDay(device.clock.nowMs());
  const days = { from: addDays(today, -WRITE_BACK_DAYS), to: addDays(today, 1) };

  for (const { id, body } of await listRecords(db, "activity", { days })) {
    const isRecording = ["gps", "treadmill", "watch"].includes(body.source);
    if (!isRecording || Date.parse(body.endAt) < connectedAtMs) continue;
    const [written] = await db.read("SELECT 1 FROM healthWrite WHERE activityId = ?", [id]);
    const stored = !written && (await findStoredTrack(session, id));
    if (!stored) continue;

    const { sport, distanceM, cuts } = body;
    const { startAtMs, endAtMs, path } = analyseTrack(decodeTrack(stored.bytes), sport, cuts);
    await device.healthStore.writeWorkout({
      id,
      sport,
      startAtMs,
      endAtMs,
      distanceM,
      route: linesOf(path).flat(),
    });
    await db.transaction((sql) => sql.run("INSERT INTO healthWrite VALUES (?)", [id]));
  }
}

/** Null for a workout that is no possible activity, such as one without any duration. */
async function saveWorkout(
  session: Session,
  storeId: string,
  workout: Workout,
  route: RouteState,
): Promise<string | null> {
  const id = session.device.newId();
  try {
    const { sport, track } = prepareWorkout(workout);
    const { timeZone } = wordingOf(session).format;
    const draft = {
      id,
      source: "health" as const,
      timeZone,
      details: importedDetails(sport, workout.title),
      track,
    };
    await saveActivity(session, draft, (sql) => noteSeen(sql, storeId, route));
    return id;
  } catch (error) {
    if (error instanceof TrackError) return null;
    throw error;
  }
}

function routeStateOf({ hasLockedRoute, workout }: HealthWorkout): RouteState {
  if (hasLockedRoute) return "locked";
  return workout.samples.some(hasPosition) ? "taken" : "none";
}

function noteSeen(sql: Sql, storeId: string, route: RouteState): Promise<unknown> {
  return sql.run("INSERT OR REPLACE INTO healthWorkout VALUES (?, ?)", [storeId, route]);
}
