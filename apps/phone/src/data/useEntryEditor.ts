import type { RecordBody, RecordKind } from "@stomp/contract/records";
import type { Day } from "@stomp/rules/time";
import { useState } from "react";
import { deleteEntry, saveEntry } from "./entries";
import { useSession } from "./hooks";

type EntryEditor<Kind extends RecordKind> = {
  onSave(body: RecordBody<Kind> & { day: Day }): Promise<void>;
  onDelete?(): Promise<void>;
};

/** What a `FormSheet` needs to edit the entry with this id, or without one to add an entry. */
export function useEntryEditor<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
  newId?: string,
): EntryEditor<Kind> {
  const session = useSession();
  // Chosen once, so that a double tap on Save adds one entry.
  const [savedId] = useState(() => id ?? newId ?? session.device.newId());
  return {
    onSave: (body) => saveEntry(session, kind, savedId, body),
    onDelete: id === undefined ? undefined : () => deleteEntry(session, kind, id),
  };
}
