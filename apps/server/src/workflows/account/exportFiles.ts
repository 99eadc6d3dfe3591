import { readFile } from "node:fs/promises";
import type { Activity } from "@stomp/contract/activities/schemas";
import type { RecordKind } from "@stomp/contract/records";
import { writeGpx } from "@stomp/files/writeGpx";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { linesOf } from "@stomp/rules/recording/path";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import { sql, type RawBuilder } from "kysely";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { EXPORT_RULES } from "../../db/exportRules";
import { readTrackBytes } from "../../features/activities/queries";
import { listMediaFiles } from "../../features/media/files";
import { listRecords } from "../../records/records";

/** Its content is read only when its turn comes, so memory holds one file at a time. */
export type ExportFile = { path: string; read(): Promise<string | Buffer> };

type Row = Record<string, unknown>;

export async function listExportFiles(
  context: ServerContext,
  userId: string,
): Promise<ExportFile[]> {
  const photos = await listMediaFiles(context, userId);
  return [
    ...(await tableFiles(context.db, userId)),
    ...(await recordFiles(context.db, userId)),
    ...(await trackFiles(context.db, userId)),
    ...photos.map(({ name, path }) => ({ path: `photos/${name}`, read: () => readFile(path) })),
  ];
}

async function tableFiles(db: Db, userId: string): Promise<ExportFile[]> {
  const files: ExportFile[] = [];
  for (const [table, rule] of Object.entries(EXPORT_RULES)) {
    // Records get a file for each kind instead.
    if ("notExported" in rule || table === "record") continue;
    const query = sql<Row>`select * from ${sql.table(table)} where ${ownedRows(table, userId)}`;
    if ((await sql`${query} limit 1`.execute(db)).rows.length === 0) continue;
    files.push({
      path: `account/${table}.json`,
      read: async () =>
        jsonOf((await query.execute(db)).rows.map((row) => exportedPartOf(row, rule.omit))),
    });
  }
  return files;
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

function exportedPartOf(row: Row, omitted: string[] = []): Row {
  const columns = Object.entries(row).filter(([name]) => !omitted.includes(name));
  return Object.fromEntries(
    columns.map(([name, value]) => [
      name,
      Buffer.isBuffer(value) ? value.toString("base64") : value,
    ]),
  );
}

async function recordFiles(db: Db, userId: string): Promise<ExportFile[]> {
  const kinds = await db
    .selectFrom("record")
    .select("kind")
    .distinct()
    .where("userId", "=", userId)
    .where("body", "is not", null)
    .$narrowType<{ kind: RecordKind }>()
    .execute();
  return kinds.map(({ kind }) => ({
    path: `records/${kind}.json`,
    read: async () => jsonOf(await listRecords(db, { userId, kind })),
  }));
}

async function trackFiles(db: Db, userId: string): Promise<ExportFile[]> {
  const activities = await listRecords(db, { userId, kind: "activity" });
  return activities
    .filter(({ body }) => body.sketch.length > 0)
    .map(({ id, day, body }) => ({
      path: `tracks/${day}-${body.sport}-${id}.gpx`,
      read: () => readUncutGpx(db, userId, body),
    }));
}

async function readUncutGpx(
  db: Db,
  userId: string,
  { id, title, sport }: Activity,
): Promise<string> {
  const track = decodeTrack(await readTrackBytes(db, { userId, id }));
  return writeGpx({ title, sport, lines: linesOf(analyseTrack(track, sport, []).path) });
}

function jsonOf(items: object[]): string {
  return `[\n${items.map((item) => JSON.stringify(item)).join(",\n")}\n]\n`;
}
