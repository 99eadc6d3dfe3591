import { randomUUID } from "node:crypto";
import { championshipAnnounced } from "@stomp/contract/championships/notifications";
import type { ChampionshipDraft } from "@stomp/contract/championships/schemas";
import {
  isRunning,
  stateAt,
  type ChampionshipState,
} from "@stomp/rules/championships/championship";
import type { CallerContext } from "../../context";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { recheckAthletes } from "../../realtime/publish";
import { oweRefund, requirePaymentProvider } from "../payments/payments";
import { dropUndecidedIn } from "../reviews/reviews";
import { notInThisState, readManaged } from "./championships";
import { canEditTerms, listEntrantIds, tellEntrants } from "./entries";

const MAX_ANNOUNCEMENTS = 50;

export async function saveChampionship(
  context: CallerContext,
  draft: ChampionshipDraft,
): Promise<void> {
  const { db, userId, pricing } = context;
  const isWeightLoss = draft.kind === "weightLoss";
  const terms = {
    ...draft,
    sports: JSON.stringify(isWeightLoss ? [] : [...new Set(draft.sports)]),
    needsPhoto: toFlag(isWeightLoss || draft.needsPhoto),
    currency: pricing.currency,
  };
  await db
    .insertInto("championship")
    .values({ ...terms, organiserId: userId, state: "draft" })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const stored = await readManaged(context, draft.id);
  if (!(await canEditTerms(db, stored)))
    throw new ApiError(409, "TERMS_FROZEN", "The terms froze at the first entry.");
  if (stored.state !== "draft") requireRunnable(context, draft);
  await db.updateTable("championship").set(terms).where("id", "=", draft.id).execute();
}

export async function deleteDraft(context: CallerContext, { id }: { id: string }): Promise<void> {
  const championship = await readManaged(context, id);
  if (championship.state !== "draft") throw notInThisState(championship);
  await context.db.deleteFrom("championship").where("id", "=", id).execute();
}

export async function publishChampionship(
  context: CallerContext,
  { id }: { id: string },
): Promise<void> {
  const championship = await readManaged(context, id);
  if (championship.state !== "draft") throw notInThisState(championship);
  requireRunnable(context, championship);
  await setState(
    context.db,
    id,
    stateAt({ ...championship, state: "open" }, context.clock.nowMs()),
  );
}

export async function announce(
  context: CallerContext,
  { id, text }: { id: string; text: string },
): Promise<void> {
  const { db, clock } = context;
  const { name } = await readManaged(context, id);
  if ((await listAnnouncements(db, id)).length >= MAX_ANNOUNCEMENTS) {
    throw new ApiError(
      409,
      "TOO_MANY_ANNOUNCEMENTS",
      `A championship takes at most ${MAX_ANNOUNCEMENTS} announcements.`,
    );
  }
  const nowMs = clock.nowMs();
  await db
    .insertInto("announcement")
    .values({ id: randomUUID(), championshipId: id, text, atMs: nowMs })
    .execute();
  await notify(db, championshipAnnounced, {
    userIds: await listEntrantIds(db, id),
    params: { id, name, text },
    nowMs,
  });
}

export function listAnnouncements(
  db: Db,
  championshipId: string,
): Promise<{ id: string; text: string; atMs: number }[]> {
  return db
    .selectFrom("announcement")
    .selectAll()
    .where("championshipId", "=", championshipId)
    .orderBy("atMs", "desc")
    .execute();
}

export async function cancelChampionship(
  context: CallerContext,
  { id }: { id: string },
): Promise<void> {
  const { db } = context;
  const championship = await readManaged(context, id);
  if (!isRunning(championship.state)) throw notInThisState(championship);

  await setState(db, id, "cancelled");
  await dropUndecidedIn(db, id);
  const entries = await db
    .selectFrom("championshipEntry")
    .select(["id", "userId"])
    .where("championshipId", "=", id)
    .execute();
  for (const entry of entries) await oweRefund(db, { purpose: "entry", itemId: entry.id });
  await tellEntrants(context, championship, "cancelled");
  recheckAthletes(db, [context.userId, ...entries.map(({ userId }) => userId)]);
}

export async function setState(db: Db, id: string, state: ChampionshipState): Promise<void> {
  await db.updateTable("championship").set({ state }).where("id", "=", id).execute();
}

function requireRunnable(context: CallerContext, { endAtMs, feeCents }: ChampionshipDraft): void {
  if (endAtMs <= context.clock.nowMs())
    throw new ApiError(422, "ALREADY_OVER", "Its end has passed.");
  if (feeCents !== null) requirePaymentProvider(context);
}
