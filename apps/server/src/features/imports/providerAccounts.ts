import type { Db } from "../../db/database";
import type { Link } from "./providerTokens";

/** An athlete as a provider that pushes activities names them. */
type ProviderAccount = Pick<Link, "provider"> & { accountId: string };

/** Gives the link that the account feeds, if it has one. */
export function notePush(
  db: Db,
  account: ProviderAccount,
  nowMs: number,
): Promise<Link | undefined> {
  return db
    .updateTable("integration")
    .set({ syncedAtMs: nowMs })
    .where((row) => row.and(account))
    .returning(["userId", "provider"])
    .executeTakeFirst();
}

export async function forgetAccount(db: Db, account: ProviderAccount): Promise<void> {
  await db
    .deleteFrom("integration")
    .where((row) => row.and(account))
    .execute();
}
