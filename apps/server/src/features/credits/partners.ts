import { randomUUID } from "node:crypto";
import type { Replies } from "@stomp/contract";
import type { PartnerApplication } from "@stomp/contract/credits/endpoints";
import { partnerDecided } from "@stomp/contract/credits/notifications";
import type { ServerContext } from "../../context";
import { newestFirstPage } from "../../db/paging";
import { ApiError, notFound } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { requireRole } from "../account/roles";
import { findOrAddCode, findOwnCode, reportOn } from "./codes";

type Decision = { id: string } & (
  { state: "approved"; rewardCents: number } | { state: "declined" }
);

export async function readPartnership(
  context: ServerContext,
  userId: string,
): Promise<Replies["credits"]["getPartnership"]> {
  const partner = await context.db
    .selectFrom("partner")
    .select("state")
    .where("userId", "=", userId)
    .executeTakeFirst();
  const code = await findOwnCode(context.db, { userId, kind: "partner" });
  return { state: partner?.state ?? null, report: code ? await reportOn(context, code) : null };
}

/** Only a declined application can be replaced, so an organiser decides on the text that they read. */
export async function applyAsPartner(
  { db, clock }: ServerContext,
  userId: string,
  application: PartnerApplication,
): Promise<void> {
  const values = {
    ...application,
    id: randomUUID(),
    userId,
    state: "applied",
    appliedAtMs: clock.nowMs(),
  } as const;
  await db
    .insertInto("partner")
    .values(values)
    .onConflict((conflict) =>
      conflict.column("userId").doUpdateSet(values).where("partner.state", "=", "declined"),
    )
    .execute();
}

export async function listApplications(
  { db, pricing }: ServerContext,
  organiserId: string,
  cursor?: string,
): Promise<Replies["credits"]["listApplications"]> {
  await requireRole(db, organiserId, "organiser");
  const waiting = db
    .selectFrom("partner")
    .selectAll()
    .where("state", "=", "applied")
    .where("userId", "!=", organiserId);
  const page = await newestFirstPage(waiting, { time: "appliedAtMs", id: "id" }, cursor);
  return { ...page, items: page.items.map((item) => ({ ...item, currency: pricing.currency })) };
}

export async function decideApplication(
  context: ServerContext,
  organiserId: string,
  decision: Decision,
): Promise<void> {
  const { db } = context;
  await requireRole(db, organiserId, "organiser");
  const partner = await db
    .selectFrom("partner")
    .select("userId")
    .where("id", "=", decision.id)
    .where("state", "=", "applied")
    .executeTakeFirst();
  if (!partner) throw notFound("application");
  if (partner.userId === organiserId)
    throw new ApiError(403, "FORBIDDEN", "Nobody decides on their own application.");

  await db
    .updateTable("partner")
    .set({ state: decision.state })
    .where("id", "=", decision.id)
    .execute();
  await notify(db, partnerDecided, {
    userIds: [partner.userId],
    params: { state: decision.state },
    nowMs: context.clock.nowMs(),
  });
  if (decision.state === "approved")
    await findOrAddCode(db, {
      userId: partner.userId,
      kind: "partner",
      rewardCents: decision.rewardCents,
    });
}
