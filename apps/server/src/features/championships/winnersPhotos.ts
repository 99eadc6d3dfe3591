import { setImmediate as yieldToRequests } from "node:timers/promises";
import { isWinnersPhoto, WINNERS_PHOTO } from "@stomp/rules/championships/fraud";
import type { CallerContext } from "../../context";
import { inTransaction } from "../../db/transaction";
import { flagsIn, listReviews, openReview } from "../reviews/reviews";
import { ruleOnEntry } from "./checks";
import { listWinnerIds, readClosable } from "./closing";
import { findOwnEntry } from "./entries";

/** No rule can tell what a photo shows, so the organiser may send those of the prize places to the queue. */
export async function checkWinnersPhotos(context: CallerContext, id: string): Promise<void> {
  const championship = await readClosable(context, id);
  if (!championship.needsPhoto) return;
  const winnerIds = await listWinnerIds(context.db, championship);
  // Nobody reviews their own.
  for (const winnerId of winnerIds.filter((winnerId) => winnerId !== context.userId)) {
    await inTransaction(context.db, (db) => queuePhotos({ ...context, db }, { id, winnerId }));
    await yieldToRequests();
  }
}

/** A flagged entry is in the queue already, and a cleared photo is not checked twice. */
async function queuePhotos(
  context: CallerContext,
  { id, winnerId: userId }: { id: string; winnerId: string },
): Promise<void> {
  const { db, clock } = context;
  const championship = await readClosable(context, id);
  const entry = await findOwnEntry({ ...context, userId }, id);
  if (entry?.state !== "valid") return;
  const subject = { entryId: entry.id };
  if ((await listReviews(db, subject)).flatMap(flagsIn).some(isWinnersPhoto)) return;

  await openReview(db, subject, {
    userId,
    flags: [WINNERS_PHOTO],
    plea: null,
    nowMs: clock.nowMs(),
  });
  await ruleOnEntry(context, { championship, entry }, "flagged");
}
