import type { RecordBody, RecordKind } from "@stomp/contract/records";
import type { DayRange } from "@stomp/rules/calendar";
import type { Day } from "@stomp/rules/time";
import type { LocalDb } from "../device/localDb";
import { listRecords, saveRecords, type RecordChange, type RecordWriter } from "./records";

/** The bodies of a kind's records in these days, the latest first. */
export async function listEntries<Kind extends RecordKind>(
  db: LocalDb,
  kind: Kind,
  days: DayRange,
): Promise<RecordBody<Kind>[]> {
  return (await listRecords(db, kind, { days })).map(({ body }) => body);
}

/** Saves a record under the day that its body states. */
export function saveEntry<Kind extends RecordKind>(
  writer: RecordWriter,
  kind: Kind,
  id: string,
  body: RecordBody<Kind> & { day: Day },
): Promise<void> {
  const change: RecordChange<Kind> = { kind, id, day: body.day, body };
  return saveRecords(writer, [change as RecordChange]);
}

export function deleteEntry(writer: RecordWriter, kind: RecordKind, id: string): Promise<void> {
  return saveRecords(writer, [{ kind, id, body: null } as RecordChange]);
}
