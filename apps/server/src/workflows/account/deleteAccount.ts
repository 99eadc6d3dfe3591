import { setImmediate as yieldToRequests } from "node:timers/promises";
import { MINUTE_MS } from "@stomp/rules/time";
import { sql, type SqlBool } from "kysely";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { deleteSome } from "../../db/deleteSome";
import { inTransaction } from "../../db/transaction";
import { removeIdentities } from "../../features/auth/identities";
import { followSignOut } from "../../features/auth/sessions";
import { leaveChampionships } from "../../features/championships/joining";
import { leaveImports } from "../../features/imports/leaveImports";
import { removeMediaFiles } from "../../features/media/files";
import { leaveClients } from "../../features/professionals/links";
import { cancelUnshippedOrders } from "../../features/store/orderChanges";
import { inBatches, type Job } from "../../jobs/job";
import { recheckAthletes } from "../../realtime/publish";
import { leaveSocial } from "../social/leaveSocial";
import { forgetHolder, leaveSharesToFade } from "./formerHolders";

const ROWS_ERASED_AT_ONCE = 500;
/** Each takes its track and route along. */
const ACTIVITIES_ERASED_AT_ONCE = 50;
const BROKEN_OFF_AFTER_MS = 10 * MINUTE_MS;

/** Years of rows would hold others up in one transaction, so the account is closed first and then erased in steps. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await inTransaction(context.db, (db) => closeAccount(db, userId, context.clock.nowMs()));
  await eraseAccount(context, userId);
}

export const finishDeletions: Job = {
  name: "finishDeletions",
  everyMs: BROKEN_OFF_AFTER_MS,
  async run(context) {
    const brokenOff = await context.db
      .selectFrom("accountDeletion")
      .select("userId")
      .where("askedAtMs", "<", context.clock.nowMs() - BROKEN_OFF_AFTER_MS)
      .execute();
    for (const { userId } of brokenOff) await eraseAccount(context, userId);
  },
};

/** After this nobody can sign in to it, and others no longer see its name or posts. */
async function closeAccount(db: Db, userId: string, nowMs: number): Promise<void> {
  await db
    .insertInto("accountDeletion")
    .values({ userId, askedAtMs: nowMs })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .updateTable("user")
    .set({ email: null, publicProfile: 0, social: 0, rankingVisible: 0 })
    .where("id", "=", userId)
    .execute();
  await removeIdentities(db, userId);
  await db.deleteFrom("passkey").where("userId", "=", userId).execute();
  await db.deleteFrom("session").where("userId", "=", userId).execute();
  await followSignOut(db, userId);
}

/** Most rows cascade from the user. The steps before that see to what outlives the account. */
async function eraseAccount(context: ServerContext, userId: string): Promise<void> {
  await leaveImports(context, userId);
  await eraseHistory(context.db, userId);
  const nowMs = context.clock.nowMs();
  // These write to every client and guest. Below they find only what has come since.
  for (const step of [
    (db: Db) => leaveClients({ db, userId, nowMs }),
    (db: Db) => leaveSocial(db, userId, nowMs),
  ]) {
    await inTransaction(context.db, step);
    await yieldToRequests();
  }
  await inTransaction(context.db, async (db) => {
    await cancelUnshippedOrders({ ...context, db }, userId);
    await leaveChampionships({ ...context, db }, userId);
    await leaveClients({ db, userId, nowMs });
    await leaveSocial(db, userId, nowMs);
    await leaveSharesToFade(db, userId, nowMs);
    await db.deleteFrom("user").where("id", "=", userId).execute();
    recheckAthletes(db, [userId]);
  });
  await forgetHolder(context.db, userId);
  await removeMediaFiles(context.settings, userId);
}

async function eraseHistory(db: Db, userId: string): Promise<void> {
  const own = { where: sql<SqlBool>`"userId" = ${userId}`, limit: ROWS_ERASED_AT_ONCE };
  const steps: ((db: Db) => Promise<number>)[] = [
    (db) =>
      deleteSome(db, {
        ...own,
        table: "activity",
        primaryKey: ["id"],
        limit: ACTIVITIES_ERASED_AT_ONCE,
      }),
    (db) => deleteSome(db, { ...own, table: "activityOutcome", primaryKey: ["activityId"] }),
    (db) => deleteSome(db, { ...own, table: "record", primaryKey: ["userId", "kind", "id"] }),
    (db) => deleteSome(db, { ...own, table: "notification", primaryKey: ["id"] }),
  ];
  for (const step of steps) await inBatches(db, step);
}
