import type { Replies } from "@stomp/contract";
import { creditsEarned } from "@stomp/contract/credits/notifications";
import type { Call } from "../../call";
import type { CallerContext, ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import { ApiError } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { findCode, findOrAddCode, reportOn } from "./codes";
import { addCreditEntry, type Entry } from "./ledger";

/** The athlete's code is made when they first look at it. */
export async function readReferral(
  context: CallerContext,
): Promise<Replies["credits"]["getReferral"]> {
  const { db, userId } = context;
  const code = await inTransaction(db, (db) =>
    findOrAddCode(db, { userId, kind: "referral", rewardCents: null }),
  );
  return { ...(await reportOn(context, code)), welcome: await readWelcome(db, userId) };
}

/** An athlete can enter one code, and only before subscribing. */
async function readWelcome(db: Db, userId: string): Promise<"open" | "entered" | "closed"> {
  const referral = await db
    .selectFrom("referral")
    .select("rewardedAtMs")
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (referral) return referral.rewardedAtMs === null ? "entered" : "closed";
  const purchase = await db
    .selectFrom("purchase")
    .select("id")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return purchase ? "closed" : "open";
}

export async function enterCode(
  { db, userId }: Call,
  { code: typed }: { code: string },
): Promise<void> {
  if ((await readWelcome(db, userId)) !== "open")
    throw new ApiError(409, "REFERRAL_CLOSED", "A code can be entered once, before subscribing.");
  const code = await findCode(db, typed);
  if (!code) throw new ApiError(422, "UNKNOWN_REFERRAL_CODE", "There is no such code.");
  if (code.userId === userId)
    throw new ApiError(422, "OWN_REFERRAL_CODE", "This is your own code.");
  await db.insertInto("referral").values({ userId, code: code.code }).execute();
}

/** Pays both sides at the newcomer's first subscription payment, and does nothing at later ones. */
export async function rewardReferral(context: ServerContext, newcomerId: string): Promise<void> {
  const { db, clock, pricing } = context;
  const referral = await db
    .updateTable("referral")
    .set({ rewardedAtMs: clock.nowMs() })
    .where("userId", "=", newcomerId)
    .where("rewardedAtMs", "is", null)
    .returning("code")
    .executeTakeFirst();
  if (!referral) return;

  await reward(context, {
    userId: newcomerId,
    amountCents: pricing.referralRewardCents,
    reason: "welcome",
  });
  const code = referral.code && (await findCode(db, referral.code));
  if (!code) return;
  await reward(context, {
    userId: code.userId,
    amountCents: code.rewardCents ?? pricing.referralRewardCents,
    reason: code.kind,
  });
}

async function reward(context: ServerContext, entry: Entry): Promise<void> {
  const params = { amountCents: entry.amountCents, currency: context.pricing.currency };
  await addCreditEntry(context, entry);
  await notify(context.db, creditsEarned, {
    userIds: [entry.userId],
    params,
    nowMs: context.clock.nowMs(),
  });
}
