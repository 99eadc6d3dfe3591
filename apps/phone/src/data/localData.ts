import type { Unsubscribe } from "../device/base";
import type { LocalDb, Sql } from "../device/localDb";

/** Names what changed: a kind of record, a table or a local value. */
export type Topic = string;

export type LocalData = {
  db: LocalDb;
  /** Commits the work, and resolves once those who follow the topics have caught up. */
  write(topics: Topic[], work: (sql: Sql) => Promise<unknown>): Promise<void>;
  onChange(listener: (topics: Topic[]) => unknown): Unsubscribe;
};

export function createLocalData(db: LocalDb): LocalData {
  const listeners = new Set<(topics: Topic[]) => unknown>();
  return {
    db,
    async write(topics, work) {
      await db.transaction(work);
      await Promise.all([...listeners].map((listener) => listener(topics)));
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
