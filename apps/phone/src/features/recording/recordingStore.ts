import type { ActivityDetails } from "@stomp/contract/activities/schemas";
import type { Fix, TrackEvent } from "@stomp/rules/recording/track";
import { defineLocalValue } from "../../data/localValues";
import type { Migrations } from "../../data/migrate";
import type { LocalDb, Sql } from "../../device/localDb";
import type { RecordingPlan } from "../../navigation/routes/recording";

export const recordingMigrations: Migrations = {
  "recording-1": ["CREATE TABLE fix (sequence INTEGER PRIMARY KEY, json TEXT NOT NULL)"],
};

/** All there is to a recording besides its fixes. */
export type RecordingHeader = Required<RecordingPlan> & {
  id: string;
  timeZone: string;
  details: ActivityDetails;
  autoPause: boolean;
  startAtMs: number;
  /** Set once it is finished and waits at the Summary. */
  endAtMs: number | null;
  events: TrackEvent[];
  strideM: number;
  /** What the treadmill's own display said. */
  correctedDistanceM: number | null;
};

export const storedHeader = defineLocalValue<RecordingHeader | null>("recording", null);

export function storeFixes(sql: Sql, fixes: Fix[]): Promise<unknown> {
  return sql.run("INSERT INTO fix (json) SELECT value FROM json_each(?)", [JSON.stringify(fixes)]);
}

export async function readFixes(db: LocalDb): Promise<Fix[]> {
  const rows = await db.read<{ json: string }>("SELECT json FROM fix ORDER BY sequence");
  return rows.map(({ json }) => JSON.parse(json));
}

export async function clearRecording(sql: Sql): Promise<void> {
  await sql.run("DELETE FROM fix");
  await storedHeader.write(sql, null);
}
