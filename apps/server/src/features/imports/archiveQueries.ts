import type { ArchiveImport, Refusal, SkippedFile } from "@stomp/contract/imports/schemas";
import { chunksOf } from "@stomp/rules/lists";
import type { Selectable } from "kysely";
import { ROWS_PER_STATEMENT } from "../../db/columns";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import type { ImportsTables } from "../../db/tables/imports";
import { notFound } from "../../http/errors";

const SKIPS_PER_PAGE = 500;
const MAX_NAME_LENGTH = 200;

export type ArchiveRow = Selectable<ImportsTables["archiveImport"]>;
type NewArchive = Pick<ArchiveRow, "id" | "userId" | "filename" | "sizeBytes" | "createdAtMs">;
type ArchiveReport = ArchiveImport & { skipped: SkippedFile[]; nextCursor: string | null };

/** What became of the file at `index`. */
type Progress = { index: number; fileCount: number; importedCount: number; skipped: SkippedFile[] };

export async function insertArchive(db: Db, archive: NewArchive): Promise<void> {
  await db
    .insertInto("archiveImport")
    .values({ ...archive, filename: storableName(archive.filename), state: "running" })
    .execute();
}

export function listRunningArchives(db: Db, userId: string): Promise<ArchiveRow[]> {
  return db
    .selectFrom("archiveImport")
    .selectAll()
    .where("userId", "=", userId)
    .where("state", "=", "running")
    .execute();
}

export async function listArchives(
  db: Db,
  userId: string,
  cursor?: string,
): Promise<Page<ArchiveImport>> {
  const query = db.selectFrom("archiveImport").selectAll().where("userId", "=", userId);
  const page = await newestFirstPage(query, { time: "createdAtMs", id: "id" }, cursor);
  return { ...page, items: page.items.map(archiveOf) };
}

export async function readArchiveReport(
  db: Db,
  userId: string,
  { id, cursor }: { id: string; cursor?: string },
): Promise<ArchiveReport> {
  const row = await db
    .selectFrom("archiveImport")
    .selectAll()
    .where("id", "=", id)
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (!row) throw notFound("import");

  const from = Number(cursor ?? 0);
  const to = Math.min(from + SKIPS_PER_PAGE, row.skippedCount);
  const skipped = await db
    .selectFrom("archiveSkip")
    .select(["file", "code", "reason"])
    .where("importId", "=", id)
    .where("position", ">=", from)
    .where("position", "<", to)
    .orderBy("position")
    .execute();
  return { ...archiveOf(row), skipped, nextCursor: to < row.skippedCount ? String(to) : null };
}

/** Takes the archive that has waited longest and that no instance is working on. */
export async function leaseArchive(
  db: Db,
  nowMs: number,
  leasedUntilMs: number,
): Promise<ArchiveRow | undefined> {
  const waiting = await db
    .selectFrom("archiveImport")
    .select("id")
    .where("state", "=", "running")
    .where("leasedUntilMs", "<=", nowMs)
    .orderBy("createdAtMs")
    .limit(1)
    .executeTakeFirst();
  if (!waiting) return undefined;
  return db
    .updateTable("archiveImport")
    .set({ leasedUntilMs })
    .where("id", "=", waiting.id)
    .where("state", "=", "running")
    .where("leasedUntilMs", "<=", nowMs)
    .returningAll()
    .executeTakeFirst();
}

export async function setLease(db: Db, id: string, leasedUntilMs: number): Promise<void> {
  await db.updateTable("archiveImport").set({ leasedUntilMs }).where("id", "=", id).execute();
}

/** False if the import is gone with its account, or another instance has got further. */
export async function recordProgress(db: Db, id: string, progress: Progress): Promise<boolean> {
  const { index, fileCount, importedCount, skipped } = progress;
  const row = await db
    .updateTable("archiveImport")
    .set((column) => ({
      fileCount,
      doneCount: index + 1,
      importedCount: column("importedCount", "+", importedCount),
      skippedCount: column("skippedCount", "+", skipped.length),
    }))
    .where("id", "=", id)
    .where("doneCount", "=", index)
    .returning("skippedCount")
    .executeTakeFirst();
  if (!row) return false;

  const firstPosition = row.skippedCount - skipped.length;
  const rows = skipped.map((skip, offset) => ({
    ...skip,
    file: storableName(skip.file),
    importId: id,
    position: firstPosition + offset,
  }));
  for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
    await db.insertInto("archiveSkip").values(chunk).execute();
  }
  return true;
}

export async function endArchive(db: Db, id: string, failure: Refusal | null): Promise<void> {
  await db
    .updateTable("archiveImport")
    .set({ state: failure ? "failed" : "done", failure: failure && JSON.stringify(failure) })
    .where("id", "=", id)
    .where("state", "=", "running")
    .execute();
}

function archiveOf(row: ArchiveRow): ArchiveImport {
  return { ...row, failure: JSON.parse(row.failure ?? "null") };
}

/** The end of a path says the most. PostgreSQL cannot store the NUL character. */
function storableName(name: string): string {
  return name.replaceAll("\0", "").slice(-MAX_NAME_LENGTH);
}
