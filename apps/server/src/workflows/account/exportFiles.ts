import { createReadStream } from "node:fs";
import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { RecordKind } from "@stomp/contract/records";
import { writeGpx, type GpxContent } from "@stomp/files/writeGpx";
import { chunksOf } from "@stomp/rules/lists";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { linesOf } from "@stomp/rules/recording/path";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import { sql, type RawBuilder } from "kysely";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { EXPORT_RULES } from "../../db/exportRules";
import { readTrackBytes, type OwnActivity } from "../../features/activities/queries";
import { listMediaFiles } from "../../features/media/files";
import { listRecords } from "../../records/records";
import { exportedRowsOf } from "./exportedRows";

/** These are too long to read at once, and have an index on their owner and this time. */
const TIME_COLUMNS: Record<string, string> = { cellShare: "endAtMs", notification: "atMs" };
const TIMES_PER_BATCH = 100;

/** Its content is read only when its turn comes, and a long one piece by piece. */
export type ExportFile = { path: string; read(): AsyncIterable<string | Buffer> };

type Row = Record<string, unknown>;

export async function listExportFiles(
  context: ServerContext,
  userId: string,
): Promise<ExportFile[]> {
  const photos = await listMediaFiles(context, userId);
  return [
    ...(await tableFiles(context, userId)),
    ...(await recordFiles(context.db, userId)),
    ...(await trackFiles(context.db, userId)),
    ...photos.map(({ name, path }) => ({
      path: `photos/${name}`,
      read: () => createReadStream(path),
    })),
  ];
}

async function tableFiles(context: ServerContext, userId: string): Promise<ExportFile[]> {
  const { db } = context;
  const files: ExportFile[] = [];
  for (const [table, rule] of Object.entries(EXPORT_RULES)) {
    // Records get a file for each kind instead.
    if ("notExported" in rule || table === "record") continue;
    const source = sql`from ${sql.table(table)} where (${ownedRows(table, userId)})`;
    if ((await sql`select 1 ${source} limit 1`.execute(db)).rows.length === 0) continue;
    const readExported = async function* () {
      for await (const rows of readRowBatches(db, source, TIME_COLUMNS[table]))
        yield exportedRowsOf(context, userId, rows, rule);
    };
    files.push({ path: `account/${table}.json`, read: () => jsonOf(readExported()) });
  }
  return files;
}

async function* readRowBatches(db: Db, source: RawBuilder<unknown>, timeColumn?: string) {
  const read = async (query: RawBuilder<Row>) => (await query.execute(db)).rows;
  if (!timeColumn) {
    yield read(sql`select * ${source}`);
    return;
  }
  const time = sql.ref(timeColumn);
  const times = await read(sql`select distinct ${time} as "atMs" ${source} order by 1`);
  for (const batch of chunksOf(times, TIMES_PER_BATCH))
    yield read(
      sql`select * ${source} and ${time} between ${batch[0]!.atMs} and ${batch.at(-1)!.atMs}`,
    );
}

function ownedRows(table: string, userId: string): RawBuilder<unknown> {
  const rule = EXPORT_RULES[table];
  if (!rule || "notExported" in rule) throw new Error(`The table ${table} is not exported.`);
  if ("ownedBy" in rule) {
    return sql.join(
      rule.ownedBy.map((column) => sql`${sql.ref(column)} = ${userId}`),
      sql` or `,
    );
  }
  const { column, table: parent } = rule.through;
  return sql`${sql.ref(column)} in (select id from ${sql.table(parent)} where ${ownedRows(parent, userId)})`;
}

async function recordFiles(db: Db, userId: string): Promise<ExportFile[]> {
  const kinds = await selectRecords(db, userId)
    .select("kind")
    .distinct()
    .$narrowType<{ kind: RecordKind }>()
    .execute();
  return kinds.map(({ kind }) => ({
    path: `records/${kind}.json`,
    read: () => jsonOf(readRecordBatches(db, userId, kind)),
  }));
}

/** The newest first. A kind that has records without a day is read at once. */
async function* readRecordBatches<Kind extends RecordKind>(db: Db, userId: string, kind: Kind) {
  const rows = await selectRecords(db, userId)
    .select("day")
    .distinct()
    .where("kind", "=", kind)
    .orderBy("day", "desc")
    .execute();
  const days = rows.map(({ day }) => day);
  const ranges = days.includes(null)
    ? [undefined]
    : chunksOf(days, TIMES_PER_BATCH).map((batch) => ({ from: batch.at(-1)!, to: batch[0]! }));
  for (const range of ranges) yield listRecords(db, { userId, kind, days: range });
}

function selectRecords(db: Db, userId: string) {
  return db.selectFrom("record").where("userId", "=", userId).where("body", "is not", null);
}

async function trackFiles(db: Db, userId: string): Promise<ExportFile[]> {
  const files: ExportFile[] = [];
  for await (const activities of readRecordBatches(db, userId, "activity")) {
    for (const { id, day, body } of activities) {
      const { title, sport, sketch } = body;
      if (sketch.length === 0) continue;
      files.push({
        path: `tracks/${day}-${sport}-${id}.gpx`,
        read: () => readUncutGpx(db, { userId, id }, { title, sport }),
      });
    }
    await yieldToRequests();
  }
  return files;
}

async function* readUncutGpx(
  db: Db,
  activity: OwnActivity,
  { title, sport }: Omit<GpxContent, "lines">,
) {
  const track = decodeTrack(await readTrackBytes(db, activity));
  yield writeGpx({ title, sport, lines: linesOf(analyseTrack(track, sport, []).path) });
}

async function* jsonOf(batches: AsyncIterable<object[]>) {
  let separator = "\n";
  yield "[";
  for await (const items of batches) {
    if (items.length === 0) continue;
    yield separator + items.map((item) => JSON.stringify(item)).join(",\n");
    separator = ",\n";
    await yieldToRequests();
  }
  yield "\n]\n";
}
