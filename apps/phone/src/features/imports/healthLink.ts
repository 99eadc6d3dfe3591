import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { defineLocalValue } from "../../data/localValues";
import type { Migrations } from "../../data/migrate";
import { findRecord } from "../../data/records";
import type { Session } from "../../data/session";
import type { HealthChanges } from "../../device/imports";

export const healthMigrations: Migrations = {
  "imports-1": [
    "CREATE TABLE healthWorkout (storeId TEXT PRIMARY KEY, route TEXT NOT NULL)",
    "CREATE TABLE healthWrite (activityId TEXT PRIMARY KEY)",
  ],
};

/** Null unless this phone is connected to its health store. */
export const healthLink = defineLocalValue<{ connectedAtMs: number } | null>("healthLink", null);

export type WorkoutCounts = { importedCount: number; duplicateCount: number };
export const lastHealthSync = defineLocalValue<(WorkoutCounts & { atMs: number }) | null>(
  "lastHealthSync",
  null,
);

export const hasAskedStore = defineLocalValue("hasAskedHealthStore", false);

/** Also true after a refusal or a disconnection, and for any phone that has synced. */
export async function hasEverAskedStore({ db }: Session): Promise<boolean> {
  return (await hasAskedStore.read(db)) || (await lastHealthSync.read(db)) !== null;
}

export async function maySyncHealth({ db }: Session): Promise<boolean> {
  if (!(await healthLink.read(db))) return false;
  return (await findRecord(db, "profile", SOLE_ID))?.body.consents.healthSync === true;
}

/** The cursor moves on only once a page is saved, and nothing is read after the consent has gone. */
export async function followChanges<Item>(
  session: Session,
  cursorName: string,
  read: (cursor: string | null) => Promise<HealthChanges<Item>>,
  save: (changes: HealthChanges<Item>) => Promise<void>,
): Promise<void> {
  const cursor = defineLocalValue<string | null>(cursorName, null);
  while (await maySyncHealth(session)) {
    const changes = await read(await cursor.read(session.db));
    await save(changes);
    await session.db.transaction((sql) => cursor.write(sql, changes.cursor));
    if (!changes.hasMore) return;
  }
}
