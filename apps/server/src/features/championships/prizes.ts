import { championshipChanged } from "@stomp/contract/championships/notifications";
import type { ReceivedClaim } from "@stomp/contract/championships/schemas";
import type { CallerContext } from "../../context";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { readAppearances } from "../account/appearance";
import { readManaged } from "./championships";
import { readOwnParticipation } from "./entries";
import { findLineOf, hasWon } from "./standings";

/** The organiser learns only what the winner writes. A second claim corrects the first. */
export async function claimPrize(
  context: CallerContext,
  { id, text }: { id: string; text: string },
): Promise<void> {
  const { db, clock } = context;
  const { championship, entry } = await readOwnParticipation(context, id);
  const line = await findLineOf(db, { championship, entry });
  if (!line || !hasWon(championship, line)) throw notFound("prize");

  const claim = { place: line.place, text, atMs: clock.nowMs() };
  await db
    .insertInto("prizeClaim")
    .values({ ...claim, entryId: entry.id })
    .onConflict((conflict) => conflict.column("entryId").doUpdateSet(claim))
    .execute();
  const { name, organiserId } = championship;
  await notify(db, championshipChanged, {
    userIds: organiserId ? [organiserId] : [],
    params: { id, name, event: "claimed" },
    groupKey: id,
    nowMs: claim.atMs,
  });
}

export async function listClaims(
  context: CallerContext,
  { id, cursor }: { id: string; cursor?: string },
): Promise<Page<ReceivedClaim>> {
  const { db, userId: viewerId } = context;
  await readManaged(context, id);
  const query = db
    .selectFrom("prizeClaim")
    .innerJoin("championshipEntry", "championshipEntry.id", "entryId")
    .select(["id", "userId", "place", "text"])
    .where("championshipId", "=", id);
  const page = await newestFirstPage(query, { time: "atMs", id: "id" }, cursor);
  const athleteIds = page.items.map(({ userId }) => userId);
  const appearanceOf = await readAppearances(db, { viewerId, athleteIds, place: "game" });
  return {
    ...page,
    items: page.items.map((claim) => ({ ...claim, athlete: appearanceOf(claim.userId) })),
  };
}
