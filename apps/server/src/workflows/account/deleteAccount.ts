import type { ServerContext } from "../../context";
import { inTransaction } from "../../db/transaction";
import { removeIdentities } from "../../features/auth/identities";
import { leaveChampionships } from "../../features/championships/joining";
import { leaveImports } from "../../features/imports/leaveImports";
import { removeMediaFiles } from "../../features/media/files";
import { leaveClients } from "../../features/professionals/links";
import { cancelUnshippedOrders } from "../../features/store/orderChanges";
import { recheckAthletes } from "../../realtime/publish";
import { leaveSocial } from "../social/leaveSocial";
import { forgetHolder, leaveSharesToFade } from "./formerHolders";

/** Most rows cascade from the user. The steps before that see to what outlives the account. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await leaveImports(context, userId);
  const nowMs = context.clock.nowMs();
  await inTransaction(context.db, async (db) => {
    await cancelUnshippedOrders({ ...context, db }, userId);
    await leaveChampionships({ ...context, db }, userId);
    await removeIdentities(db, userId);
    await leaveClients({ db, userId, nowMs });
    await leaveSocial(db, userId, nowMs);
    await leaveSharesToFade(db, userId, nowMs);
    await db.deleteFrom("user").where("id", "=", userId).execute();
    recheckAthletes(db, [userId]);
  });
  await forgetHolder(context.db, userId);
  await removeMediaFiles(context.settings, userId);
}
