import { billingStoreName, type SubscriptionReply } from "@stomp/contract/subscription/endpoints";
import type { PremiumFeature } from "@stomp/rules/subscription/premium";
import { subscriptionAt } from "@stomp/rules/subscription/subscription";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/errors";

type Context = Pick<ServerContext, "db" | "clock" | "billingStores">;

export async function readSubscription(
  { db, clock, billingStores }: Context,
  userId: string,
): Promise<SubscriptionReply> {
  const user = await db
    .selectFrom("user")
    .select("createdAtMs")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom("purchase")
    .select(["state", "endsAtMs", "willRenew"])
    .where("userId", "=", userId)
    .execute();
  const purchases = rows.map((row) => ({ ...row, willRenew: row.willRenew === 1 }));
  return {
    ...subscriptionAt(clock.nowMs(), { signedUpAtMs: user.createdAtMs, purchases }),
    stores: billingStoreName.options.filter((name) => billingStores[name] !== null),
  };
}

/** The access check of every premium use case. */
export async function requirePremium(
  context: Context,
  userId: string,
  feature: PremiumFeature,
): Promise<void> {
  const { state } = await readSubscription(context, userId);
  if (state === "expired")
    throw new ApiError(402, "SUBSCRIPTION_REQUIRED", `Subscribe to use ${feature}.`);
}
