import type { Appearance } from "@stomp/contract/account/schemas";
import type { QueuedReview } from "@stomp/contract/championships/reviews";
import { reasonsOf } from "@stomp/rules/championships/fraud";
import type { Db } from "../../db/database";
import { oldestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { readAppearances } from "../account/appearance";
import { flagsIn, type ReviewRow } from "./reviews";

type WaitingReview = ReviewRow & { championshipName: string | null };

export async function listQueue(
  db: Db,
  moderatorId: string,
  { championshipId, cursor }: { championshipId?: string; cursor?: string },
): Promise<Page<QueuedReview>> {
  // No decision is set here, but PostgreSQL takes the index's order only from its first column on.
  const waiting = selectWaiting(db, moderatorId).orderBy("decision");
  const query = championshipId ? waiting.where("championship.id", "=", championshipId) : waiting;
  const page = await oldestFirstPage(query, { time: "review.openedAtMs", id: "review.id" }, cursor);
  const athleteIds = page.items.map(({ userId }) => userId);
  const appearanceOf = await readAppearances(db, {
    viewerId: moderatorId,
    athleteIds,
    place: "game",
  });
  return {
    ...page,
    items: page.items.map((review) => queuedReviewOf(review, appearanceOf(review.userId))),
  };
}

/** A moderator sees the evidence only for as long as it takes to decide. */
export async function readWaitingReview(
  db: Db,
  moderatorId: string,
  id: string,
): Promise<WaitingReview> {
  const review = await selectWaiting(db, moderatorId)
    .where("review.id", "=", id)
    .executeTakeFirst();
  if (!review) throw notFound("review");
  return review;
}

export function queuedReviewOf(review: WaitingReview, athlete: Appearance): QueuedReview {
  return {
    ...review,
    athlete,
    reasons: reasonsOf(flagsIn(review)),
    isAppeal: review.isAppeal === 1,
  };
}

/** Nobody reviews their own. */
function selectWaiting(db: Db, moderatorId: string) {
  return db
    .selectFrom("review")
    .leftJoin("championshipEntry", "championshipEntry.id", "entryId")
    .leftJoin("championship", "championship.id", "championshipId")
    .selectAll("review")
    .select("championship.name as championshipName")
    .where("decision", "is", null)
    .where("review.userId", "!=", moderatorId);
}
