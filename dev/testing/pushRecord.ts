import { randomUUID } from "node:crypto";
import type { ApiClient } from "@stomp/contract";
import type { WireRecord } from "@stomp/contract/sync/endpoints";

/** Writes a record as a phone would, and throws unless the server applies it. */
export async function pushRecord({ api }: { api: ApiClient }, record: WireRecord): Promise<void> {
  const stamp = { writerId: randomUUID(), sequence: 1, ageMs: 0 };
  const { results } = await api.sync.push({ records: [{ ...record, stamp }] });
  if (results[0]?.outcome !== "applied") throw new Error(JSON.stringify(results));
}
