import { importedDetails } from "@stomp/contract/imports/schemas";
import { writeLine } from "@stomp/contract/watch/lines";
import { HANDOVER_MS, hasPhoneFallenBehind } from "@stomp/contract/watch/messages";
import { readWorkoutFile, type WatchWorkout } from "@stomp/contract/watch/workoutFile";
import { ImportError } from "@stomp/rules/imports/importError";
import { prepareWorkout } from "@stomp/rules/imports/prepareWorkout";
import type { Migrations } from "../../data/migrate";
import { oneAtATime } from "../../data/oneAtATime";
import { findRecord } from "../../data/records";
import { perSession, type Session } from "../../data/session";
import { wordingOf } from "../../i18n/wording";
import { saveActivity } from "../activities/localActivities";
import { recorderOf } from "../recording/recorder";
import { noteVersion } from "./watchVersion";

/** A row outlives its activity, so a second delivery cannot bring back a deleted one. */
export const watchMigrations: Migrations = {
  "watch-1": [
    "CREATE TABLE watchWorkout (activityId TEXT PRIMARY KEY, receivedAtMs INTEGER NOT NULL)",
  ],
};

const deliveriesOf = perSession(oneAtATime);

/** What fails here stays unconfirmed, so the watch will send it again. */
export function collectWorkouts(session: Session): Promise<void> {
  return deliveriesOf(session)(async () => {
    for (const text of await session.device.watch.takeWorkouts()) {
      await receive(session, text).catch(console.error);
    }
  });
}

export async function readLastDeliveryMs({ db }: Session): Promise<number | null> {
  const [row] = await db.read<{ atMs: number | null }>(
    "SELECT MAX(receivedAtMs) AS atMs FROM watchWorkout",
  );
  return row?.atMs ?? null;
}

async function receive(session: Session, text: string): Promise<void> {
  noteVersion(session, text);
  const delivered = readWorkoutFile(text);
  if (!delivered) return;
  // Another account's workout waits on the watch until that account signs in again.
  const { activityId, userId = session.userId } = delivered;
  if (userId !== session.userId) return;

  const [known] = await session.db.read("SELECT 1 FROM watchWorkout WHERE activityId = ?", [
    activityId,
  ]);
  if (!known) await saveUnlessEmpty(session, delivered);
  await discardIfLeftBehind(session, activityId);
  session.device.watch.queue(writeLine({ type: "stored", activityId }));
}

/**
 * A phone that obeyed the watch's start and then fell behind is still recording. Saved, that
 * recording would replace the watch's as its duplicate.
 */
async function discardIfLeftBehind(session: Session, activityId: string): Promise<void> {
  const saved = (await findRecord(session.db, "activity", activityId))?.body;
  const recorder = recorderOf(session);
  const { header, progress } = recorder.state.getState();
  if (!saved || !header || !progress) return;
  const isSameStart = Math.abs(header.startAtMs - Date.parse(saved.startAt)) <= HANDOVER_MS;
  const isBehind = hasPhoneFallenBehind(progress.distanceM, saved.distanceM);
  if (isSameStart && isBehind) await recorder.discard();
}

async function saveUnlessEmpty(
  session: Session,
  { activityId: id, workout }: WatchWorkout,
): Promise<void> {
  try {
    const { sport, track } = prepareWorkout(workout);
    const { timeZone } = wordingOf(session).format;
    const details = importedDetails(sport, null);
    await saveActivity(session, { id, source: "watch", timeZone, details, track }, (sql) =>
      sql.run("INSERT INTO watchWorkout VALUES (?, ?)", [id, session.device.clock.nowMs()]),
    );
  } catch (error) {
    const isEmpty = error instanceof ImportError && error.code === "NO_POINTS";
    if (!isEmpty) throw error;
  }
}
