import type { ApiClient } from "@stomp/contract";
import type { RecordBody, RecordKind } from "@stomp/contract/records";

type Athlete = { api: ApiClient };

/** The bodies of one kind of record, as a new phone would get them. */
export async function pulled<Kind extends RecordKind>(
  { api }: Athlete,
  kind: Kind,
): Promise<RecordBody<Kind>[]> {
  const { records } = await api.sync.pull({ cursor: 0 });
  return records
    .filter((record) => record.kind === kind && record.body)
    .map(({ body }) => body as RecordBody<Kind>);
}

export async function noticesOf({ api }: Athlete, kind: string) {
  const { items } = await api.notifications.list({});
  return items.filter((notice) => notice.kind === kind);
}
