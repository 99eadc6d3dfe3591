import { existsSync } from "node:fs";
import { cp, mkdir, readdir, rename } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { sqlitePath } from "../../db/open";
import { mediaFolder } from "../../features/media/files";
import { readVariables, storageVariables, type Environment } from "../../settings";
import { CommandError, withDatabase, type Command } from "./command";

// The database gets its name last, so a copy that was cut short is never taken for a whole one.
const UNFINISHED = ".unfinished";

export const backupCommand: Command = {
  name: "backup",
  parameters: ["DIR"],
  async run([target = ""], environment) {
    const source = sqliteDataDir(environment);
    await copyData(source, target, (path) =>
      withDatabase(environment, (db) => sql`vacuum into ${path}`.execute(db)),
    );
    return `Backed up to ${target}.`;
  },
};

export const restoreCommand: Command = {
  name: "restore",
  parameters: ["DIR"],
  async run([source = ""], environment) {
    const target = sqliteDataDir(environment);
    await copyData(source, target, (path) => cp(sqlitePath(source), path));
    // Phones have seen versions past the backup's, and would skip any that were given out again.
    await withDatabase(environment, (db) =>
      db.updateTable("recordCounter").set({ version: Date.now() }).execute(),
    );
    return `Restored to ${target}.`;
  },
};

function sqliteDataDir(environment: Environment): string {
  const { DATA_DIR, DATABASE_URL } = readVariables(environment, storageVariables);
  if (DATABASE_URL)
    throw new CommandError(
      "This is for SQLite. On PostgreSQL, use pg_dump and copy the media folder.",
    );
  return DATA_DIR;
}

async function copyData(
  source: string,
  target: string,
  copyDatabaseTo: (path: string) => Promise<unknown>,
): Promise<void> {
  if (!existsSync(sqlitePath(source))) throw new CommandError(`There is no database in ${source}.`);
  await mkdir(target, { recursive: true, mode: 0o700 });
  if ((await readdir(target)).length > 0)
    throw new CommandError(`${target} is not empty. Move it aside first.`);

  await copyDatabaseTo(sqlitePath(target) + UNFINISHED);
  // A photo is written before its row, so every photo that the copy knows of is there by now.
  await copyMedia(mediaFolder({ dataDir: source }), mediaFolder({ dataDir: target }));
  await rename(sqlitePath(target) + UNFINISHED, sqlitePath(target));
}

async function copyMedia(source: string, target: string): Promise<void> {
  if (!existsSync(source)) return;
  for (const owner of await readdir(source)) {
    for (const file of (await readdir(join(source, owner)).catch(ignoreIfDeleted)) ?? []) {
      await cp(join(source, owner, file), join(target, owner, file)).catch(ignoreIfDeleted);
    }
  }
}

/** A running server may delete photos while they are being copied. */
function ignoreIfDeleted(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}
