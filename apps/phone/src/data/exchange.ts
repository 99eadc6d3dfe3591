import type { ApiClient } from "@stomp/contract";
import { isRecordKind } from "@stomp/contract/records";
import type { EditStamp } from "@stomp/contract/sync/editStamp";
import { MAX_PUSH_RECORDS, type WireRecord } from "@stomp/contract/sync/endpoints";
import { chunksOf } from "@stomp/rules/lists";
import type { Device } from "../device/device";
import type { Sql } from "../device/localDb";
import { failureOf } from "./failure";
import type { LocalData } from "./localData";
import { defineLocalValue } from "./localValues";
import {
  isQueued,
  listOutbox,
  OUTBOX,
  removeFromOutbox,
  setRefusal,
  type OutboxItem,
} from "./outbox";
import { findRecord, storeRecord } from "./records";

const pullCursor = defineLocalValue("pullCursor", 0);

export type Exchanger = LocalData & {
  api: ApiClient;
  writerId: string;
  device: Pick<Device, "clock">;
};

export type Upload = { id: string; stamp: EditStamp };

/** By outbox kind, for what has an endpoint of its own. A sender may be called again for the same item. */
export type Senders<Owner> = Record<string, (owner: Owner, upload: Upload) => Promise<unknown>>;

/** One round: sends what is queued and takes what is new. Throws if anything is left to retry. */
export async function exchange<Owner extends Exchanger>(
  owner: Owner,
  senders: Senders<Owner>,
): Promise<void> {
  const items = (await listOutbox(owner.db)).filter(({ refusal }) => refusal === null);
  const records = items.filter(({ kind }) => !senders[kind]);
  for (const batch of chunksOf(records, MAX_PUSH_RECORDS)) await pushRecords(owner, batch);
  await pullRecords(owner);

  const uploads = items.filter(({ kind }) => senders[kind]);
  const errors: unknown[] = [];
  for (const item of uploads)
    await sendAlone(owner, item, senders).catch((error) => errors.push(error));
  if (uploads.length > 0) await pullRecords(owner);
  if (errors.length > 0) throw errors[0];
}

/** Ends an outbox item, leaving on the phone whatever the server has. */
export async function takeServerVersion(
  { api, write }: Exchanger,
  item: OutboxItem,
): Promise<void> {
  const record = isRecordKind(item.kind)
    ? await api.sync.get({ kind: item.kind, id: item.id })
    : null;
  await write([OUTBOX, item.kind], async (sql) => {
    await removeFromOutbox(sql, item);
    if (record) await storeUnlessEdited(sql, record);
  });
}

async function pushRecords(owner: Exchanger, items: OutboxItem[]): Promise<void> {
  const records = await Promise.all(
    items.map(async (item) => {
      const { kind, id } = item;
      const record = isRecordKind(kind) ? await findRecord(owner.db, kind, id) : null;
      return {
        kind,
        id,
        day: record?.day ?? null,
        body: record?.body ?? null,
        stamp: stampOf(owner, item),
      };
    }),
  );
  const { results } = await owner.api.sync.push({ records });

  const superseded: OutboxItem[] = [];
  await owner.write([OUTBOX, ...items.map(({ kind }) => kind)], async (sql) => {
    for (const [index, result] of results.entries()) {
      const item = items[index]!;
      if (result.outcome === "applied") await removeFromOutbox(sql, item);
      else if (result.outcome === "refused")
        await setRefusal(sql, item, { code: null, reason: result.reason });
      else superseded.push(item);
    }
  });
  for (const item of superseded) await takeServerVersion(owner, item);
}

async function sendAlone<Owner extends Exchanger>(
  owner: Owner,
  item: OutboxItem,
  senders: Senders<Owner>,
): Promise<void> {
  try {
    await senders[item.kind]!(owner, { id: item.id, stamp: stampOf(owner, item) });
  } catch (error) {
    const failure = failureOf(error);
    if (failure.kind !== "refused") throw error;
    // A conflict means that a later edit has won, which is no fault.
    if (failure.code !== "CONFLICT") {
      return owner.write([OUTBOX, item.kind], (sql) => setRefusal(sql, item, failure));
    }
  }
  await takeServerVersion(owner, item);
}

async function pullRecords({ api, db, write }: Exchanger): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const page = await api.sync.pull({ cursor: await pullCursor.read(db) });
    if (page.records.length === 0) return;
    await write([...new Set(page.records.map(({ kind }) => kind))], async (sql) => {
      for (const record of page.records) await storeUnlessEdited(sql, record);
      await pullCursor.write(sql, page.cursor);
    });
    hasMore = page.hasMore;
  }
}

/** An unsent edit stays until the server has said which of the two is later. */
async function storeUnlessEdited(sql: Sql, record: WireRecord): Promise<void> {
  if (!(await isQueued(sql, record))) await storeRecord(sql, record);
}

function stampOf({ writerId, device }: Exchanger, { sequence, editedAtMs }: OutboxItem): EditStamp {
  return { writerId, sequence, ageMs: Math.max(0, Math.round(device.clock.nowMs() - editedAtMs)) };
}
