import type { Activity, ActivityDetails } from "@stomp/contract/activities/schemas";
import type { Track } from "@stomp/rules/recording/track";
import { decodeTrack, encodeTrack } from "@stomp/rules/recording/trackFormat";
import { toByteArray } from "base64-js";
import type { Migrations } from "../../data/migrate";
import { OUTBOX } from "../../data/outbox";
import { stageRecord } from "../../data/records";
import type { Session } from "../../data/session";
import type { Sql } from "../../device/localDb";
import { estimateActivity, estimateEdit, type ActivityDraft } from "./estimate";

export const activityMigrations: Migrations = {
  "activities-1": [
    "CREATE TABLE track (activityId TEXT PRIMARY KEY, isUploaded INTEGER NOT NULL, bytes BLOB NOT NULL)",
    "CREATE INDEX unsentTrack ON track (isUploaded)",
    // A deletion can also arrive from another phone. Replacing a row fires no delete trigger.
    `CREATE TRIGGER dropTrack AFTER DELETE ON record WHEN old.kind = 'activity'
     BEGIN DELETE FROM track WHERE activityId = old.id; END`,
  ],
};

/** The way in for an activity made on this phone. `alsoWrite` commits with it or not at all. */
export async function saveActivity(
  session: Session,
  draft: ActivityDraft,
  alsoWrite?: (sql: Sql) => Promise<unknown>,
): Promise<void> {
  const { activity } = await estimateActivity(session, draft);
  const bytes = encodeTrack(draft.track);
  await session.write(["activity", OUTBOX], async (sql) => {
    await sql.run("INSERT OR REPLACE INTO track VALUES (?, 0, ?)", [draft.id, bytes]);
    await stageActivity(session, sql, draft.id, activity);
    await alsoWrite?.(sql);
  });
}

export async function editActivity(
  session: Session,
  activity: Activity,
  changes: Partial<ActivityDetails>,
): Promise<void> {
  const changed = { ...activity, ...changes };
  // Renaming needs no track, so it works offline for an activity that was never opened here.
  const changesTotals = changes.cuts !== undefined || changed.sport !== activity.sport;
  const edited =
    changesTotals || (await findStoredTrack(session, activity.id))
      ? await estimateEdit(
          session,
          { before: activity, changed },
          await loadTrack(session, activity.id),
        )
      : changed;
  await session.write(["activity", OUTBOX], (sql) =>
    stageActivity(session, sql, activity.id, edited),
  );
}

export function deleteActivity(session: Session, id: string): Promise<void> {
  return session.write(["activity", OUTBOX], (sql) => stageActivity(session, sql, id, null));
}

export async function findStoredTrack({ db }: Session, activityId: string) {
  const [stored] = await db.read<{ bytes: Uint8Array; isUploaded: 0 | 1 }>(
    "SELECT bytes, isUploaded FROM track WHERE activityId = ?",
    [activityId],
  );
  return stored;
}

/** Downloads the track the first time that it is needed on this phone. */
export async function loadTrack(session: Session, id: string): Promise<Track> {
  const stored = await findStoredTrack(session, id);
  if (stored) return decodeTrack(stored.bytes);

  const bytes = toByteArray((await session.api.activities.getTrack({ id })).track);
  await session.db.transaction((sql) =>
    sql.run("INSERT OR IGNORE INTO track VALUES (?, 1, ?)", [id, bytes]),
  );
  return decodeTrack(bytes);
}

function stageActivity(
  { device }: Session,
  sql: Sql,
  id: string,
  body: Activity | null,
): Promise<void> {
  return stageRecord(sql, { kind: "activity", id, day: body?.day, body }, device.clock.nowMs());
}
