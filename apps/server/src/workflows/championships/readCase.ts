import type { Recording, ReviewCase } from "@stomp/contract/championships/reviews";
import { profileOf } from "@stomp/rules/activities/profile";
import { measuresOf } from "@stomp/rules/activities/summary";
import { isWinnersPhoto, reasonsOf } from "@stomp/rules/championships/fraud";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import type { CallerContext } from "../../context";
import type { Tables } from "../../db/database";
import { readAppearanceToOthers } from "../../features/account/appearance";
import { readTrackBytes } from "../../features/activities/queries";
import { findParticipation } from "../../features/championships/entries";
import {
  listDecisiveSubmissions,
  listEnteredActivities,
} from "../../features/championships/evidence";
import { queuedReviewOf, readWaitingReview } from "../../features/reviews/queue";
import { flagsIn, listReviews, type ReviewRow } from "../../features/reviews/reviews";
import { notFound } from "../../http/errors";

const MAX_SHOWN_EXCLUSIONS = 100;

export async function readCase(context: CallerContext, id: string): Promise<ReviewCase> {
  const { db, userId } = context;
  const review = await readWaitingReview(db, userId, id);
  const { entryId, activityId } = review;
  const rounds = await listReviews(db, entryId ? { entryId } : { activityId: activityId! });
  const flags = flagsIn(review);
  const activities = (await listActivitiesUnder(context, review)).map((activity) => ({
    ...activity,
    reasons: reasonsOf(flags.filter(({ subjectId }) => subjectId === activity.id)),
  }));
  return {
    ...queuedReviewOf(review, await readAppearanceToOthers(db, review.userId, "game")),
    plea: review.plea,
    earlierNote: (review.isAppeal && rounds.at(-2)?.note) || null,
    activities: activities.sort((a, b) => b.reasons.length - a.reasons.length),
    submissions: entryId ? await listDecisiveSubmissions(db, entryId) : [],
  };
}

/** The one way in which a whole track, private cells included, reaches someone else. */
export async function readRecording(
  context: CallerContext,
  { id, activityId }: { id: string; activityId: string },
): Promise<Recording> {
  const review = await readWaitingReview(context.db, context.userId, id);
  const activity = (await listActivitiesUnder(context, review)).find(({ id }) => id === activityId);
  if (!activity) throw notFound("activity");

  const analysis = analyseTrack(
    decodeTrack(await readTrackBytes(context.db, activity)),
    activity.sport,
  );
  const stride = Math.ceil(analysis.exclusions.length / MAX_SHOWN_EXCLUSIONS);
  return {
    ...measuresOf(analysis, activity.sport),
    excluded: analysis.exclusions.filter((_, index) => index % stride === 0).map(({ fix }) => fix),
    speeds: profileOf(analysis.path).map(({ movingS, speedMps }) => ({
      movingS,
      speedMps: speedMps ?? 0,
    })),
  };
}

async function listActivitiesUnder(
  context: CallerContext,
  review: ReviewRow,
): Promise<Tables["activity"][]> {
  // Winning is no reason to show someone's tracks.
  if (flagsIn(review).every(isWinnersPhoto)) return [];
  const { entryId, activityId } = review;
  const participation = entryId && (await findParticipation(context, entryId));
  if (participation) return listEnteredActivities(context.db, participation);
  return context.db.selectFrom("activity").selectAll().where("id", "=", activityId).execute();
}
