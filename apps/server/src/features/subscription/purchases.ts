import type { BillingStoreName } from "@stomp/contract/subscription/endpoints";
import type { ServerContext } from "../../context";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import { ApiError } from "../../http/errors";
import type { StorePurchase } from "../../services/payments/billingStore";
import { rewardReferral } from "../credits/referrals";

type PurchaseKey = { store: BillingStoreName; id: string };

export async function redeemReceipt(
  context: ServerContext,
  userId: string,
  { store, receipt }: { store: BillingStoreName; receipt: string },
): Promise<void> {
  const billingStore = context.billingStores[store];
  if (!billingStore)
    throw new ApiError(
      409,
      "PAYMENTS_UNAVAILABLE",
      "This server takes no purchases from that store.",
    );

  const id = await billingStore.purchaseIdOf(receipt);
  const ownerId = id && (await refreshPurchase(context, { store, id }, userId));
  if (!ownerId) throw new ApiError(422, "BAD_RECEIPT", "The store does not know this purchase.");
  if (ownerId !== userId)
    throw new ApiError(409, "RECEIPT_TAKEN", "This purchase belongs to another account.");
}

/**
 * Stores what the store says of a purchase now, and returns whose it is. The claimant gets only
 * a purchase that is nobody's, such as one left by a deleted account.
 */
export async function refreshPurchase(
  context: ServerContext,
  key: PurchaseKey,
  claimantId?: string,
): Promise<string | undefined> {
  const checkedAtMs = context.clock.nowMs();
  const purchase = await context.billingStores[key.store]?.readPurchase(key.id);
  if (!purchase) return undefined;

  return inTransaction(context.db, async (db) => {
    const userId = (await findOwnerId(db, key, purchase)) ?? claimantId;
    if (!userId) return undefined;
    await storePurchase(db, { ...key, userId, checkedAtMs }, purchase);
    // A purchase carried over from a deleted account must not earn a second reward.
    const isOwnPayment =
      purchase.isPaid && purchase.state === "active" && purchase.accountId === userId;
    if (isOwnPayment) await rewardReferral({ ...context, db }, userId);
    return userId;
  });
}

async function findOwnerId(
  db: Db,
  { store, id }: PurchaseKey,
  { accountId }: StorePurchase,
): Promise<string | undefined> {
  const bound = await db
    .selectFrom("purchase")
    .select("userId")
    .where("store", "=", store)
    .where("id", "=", id)
    .executeTakeFirst();
  if (bound || !accountId) return bound?.userId;
  const buyer = await db
    .selectFrom("user")
    .select("id")
    .where("id", "=", accountId)
    .executeTakeFirst();
  return buyer?.id;
}

async function storePurchase(
  db: Db,
  { checkedAtMs, ...key }: PurchaseKey & { userId: string; checkedAtMs: number },
  { state, endsAtMs, willRenew, replacesId }: StorePurchase,
): Promise<void> {
  const changes = { state, endsAtMs, willRenew: toFlag(willRenew), checkedAtMs };
  await db
    .insertInto("purchase")
    .values({ ...key, ...changes })
    // Of two answers that cross, the one asked for later stands.
    .onConflict((conflict) =>
      conflict
        .columns(["store", "id"])
        .doUpdateSet(changes)
        .where("purchase.checkedAtMs", "<=", checkedAtMs),
    )
    .execute();
  if (replacesId)
    await db
      .updateTable("purchase")
      .set({ state: "expired" })
      .where("store", "=", key.store)
      .where("id", "=", replacesId)
      .execute();
}
