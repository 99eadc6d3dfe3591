import type { ServerContext } from "../../context";
import { inTransaction } from "../../db/transaction";
import { removeIdentities } from "../../features/auth/identities";
import { anonymiseShares } from "../../features/territory/anonymiseShares";

/** Most rows cascade from the user. The steps before that see to what outlives the account. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const nowMs = context.clock.nowMs();
  await inTransaction(context.db, async (db) => {
    await removeIdentities(db, userId);
    await anonymiseShares(db, userId, nowMs);
    await db.deleteFrom("user").where("id", "=", userId).execute();
  });
}
