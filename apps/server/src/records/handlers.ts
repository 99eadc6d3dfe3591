import { isRecordKind, recordKinds } from "@stomp/contract/records";
import type { PushedRecord, PushResult } from "@stomp/contract/sync/endpoints";
import * as z from "zod";
import type { Db } from "../db/database";
import { inTransaction } from "../db/transaction";
import { signedIn } from "../http/procedures";
import { compareWrite, writeOf } from "./lastWrite";
import { findRecordRow, storeRecord } from "./records";

const PULL_PAGE_SIZE = 500;

const push = signedIn.sync.push.handler(({ input, context: { db, userId, clock } }) => {
  const nowMs = clock.nowMs();
  return inTransaction(db, async (db) => {
    const results: PushResult[] = [];
    for (const record of input.records) results.push(await applyPush(db, userId, record, nowMs));
    return { results };
  });
});

const pull = signedIn.sync.pull.handler(async ({ input, context: { db, userId } }) => {
  const rows = await db
    .selectFrom("record")
    .select(["kind", "id", "day", "body", "version"])
    .where("userId", "=", userId)
    .where("version", ">", input.cursor)
    .orderBy("version")
    .limit(PULL_PAGE_SIZE)
    .execute();
  return {
    records: rows.map((row) => ({ ...row, body: JSON.parse(row.body ?? "null") })),
    cursor: rows.at(-1)?.version ?? input.cursor,
    hasMore: rows.length === PULL_PAGE_SIZE,
  };
});

const get = signedIn.sync.get.handler(async ({ input, context: { db, userId } }) => {
  const row = await findRecordRow(db, { userId, ...input });
  return { ...input, day: row?.day ?? null, body: JSON.parse(row?.body ?? "null") };
});

export const syncHandlers = { push, pull, get };

async function applyPush(
  db: Db,
  userId: string,
  record: PushedRecord,
  nowMs: number,
): Promise<PushResult> {
  const { kind, id } = record;
  if (!isRecordKind(kind) || recordKinds[kind].writer !== "phone") {
    return { outcome: "refused", reason: `A phone cannot write records of the kind "${kind}".` };
  }
  const body = z.nullable(recordKinds[kind].schema).safeParse(record.body);
  if (!body.success) return { outcome: "refused", reason: z.prettifyError(body.error) };

  const write = writeOf(record.stamp, nowMs);
  const stored = await findRecordRow(db, { userId, kind, id });
  const order = stored ? compareWrite(write, stored) : "newer";
  if (order === "newer") await storeRecord(db, userId, { ...record, body: body.data }, write);
  return { outcome: order === "older" ? "superseded" : "applied" };
}
