import { randomUUID } from "node:crypto";
import type { Replies } from "@stomp/contract";
import type { PartnerApplication } from "@stomp/contract/credits/endpoints";
import { partnerApplied, partnerDecided } from "@stomp/contract/credits/notifications";
import type { Call } from "../../call";
import type { CallerContext } from "../../context";
import { newestFirstPage } from "../../db/paging";
import { ApiError, notFound } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { notifyRole } from "../account/notifyRole";
import { findOrAddCode, findOwnCode, reportOn } from "./codes";

export async function readPartnership(
  context: CallerContext,
): Promise<Replies["credits"]["getPartnership"]> {
  const { db, userId } = context;
  const partner = await db
    .selectFrom("partner")
    .select("state")
    .where("userId", "=", userId)
    .executeTakeFirst();
  const code = await findOwnCode(db, { userId, kind: "partner" });
  return { state: partner?.state ?? null, report: code ? await reportOn(context, code) : null };
}

/** Only a declined application can be replaced, so an organiser decides on the text that they read. */
export async function applyAsPartner(
  { db, userId, nowMs }: Call,
  application: PartnerApplication,
): Promise<void> {
  const values = {
    ...application,
    id: randomUUID(),
    userId,
    state: "applied",
    appliedAtMs: nowMs,
  } as const;
  const saved = await db
    .insertInto("partner")
    .values(values)
    .onConflict((conflict) =>
      conflict.column("userId").doUpdateSet(values).where("partner.state", "=", "declined"),
    )
    .returning("id")
    .executeTakeFirst();
  if (saved) await notifyRole(db, partnerApplied, { role: "organiser", exceptId: userId, nowMs });
}

export async function listApplications(
  { db, pricing, userId: organiserId }: CallerContext,
  cursor?: string,
): Promise<Replies["credits"]["listApplications"]> {
  const waiting = db
    .selectFrom("partner")
    .selectAll()
    .where("state", "=", "applied")
    .where("userId", "!=", organiserId);
  const page = await newestFirstPage(waiting, { time: "appliedAtMs", id: "id" }, cursor);
  return { ...page, items: page.items.map((item) => ({ ...item, currency: pricing.currency })) };
}

export async function approveApplication(
  call: Call,
  { id, rewardCents }: { id: string; rewardCents: number },
): Promise<void> {
  const { userId } = await decide(call, id, "approved");
  await findOrAddCode(call.db, { userId, kind: "partner", rewardCents });
}

export async function declineApplication(call: Call, { id }: { id: string }): Promise<void> {
  await decide(call, id, "declined");
}

async function decide(
  { db, userId: organiserId, nowMs }: Call,
  id: string,
  state: "approved" | "declined",
): Promise<{ userId: string }> {
  const partner = await db
    .selectFrom("partner")
    .select("userId")
    .where("id", "=", id)
    .where("state", "=", "applied")
    .executeTakeFirstOrThrow(() => notFound("application"));
  if (partner.userId === organiserId)
    throw new ApiError(403, "FORBIDDEN", "Nobody decides on their own application.");

  await db.updateTable("partner").set({ state }).where("id", "=", id).execute();
  await notify(db, partnerDecided, { userIds: [partner.userId], params: { state }, nowMs });
  return partner;
}
