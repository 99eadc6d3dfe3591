import type { Caller } from "../context";
import type { Db } from "../db/database";
import { isAnyOf } from "../db/lists";

/** The ids of those callers' sessions that have not ended. */
export async function findOpenSessions(db: Db, callers: (Caller | null)[]): Promise<Set<string>> {
  const ids = callers.flatMap((caller) => caller?.sessionId ?? []);
  if (ids.length === 0) return new Set();
  const sessions = await db
    .selectFrom("session")
    .select("id")
    .where(isAnyOf(db, "id", ids))
    .execute();
  return new Set(sessions.map(({ id }) => id));
}
