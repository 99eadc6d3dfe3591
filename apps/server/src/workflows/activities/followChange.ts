import type { Db } from "../../db/database";
import type { ActivityChange } from "../../features/activities/activityChange";
import { updateEntries } from "../../features/championships/scoring";
import { updateProgress } from "../../features/progress/updateProgress";
import { updateScores } from "../../features/rankings/scores";
import { dropNeedlessReview } from "../../features/reviews/activityReviews";
import { followTags } from "../../features/social/partnerTags";

/** Everything that depends on an athlete's activities, brought up to date in the same transaction. */
export async function followChange(db: Db, change: ActivityChange): Promise<void> {
  await updateProgress(db, change);
  await updateScores(db, change);
  await followTags(db, change);
  await updateEntries(db, change);
  await dropNeedlessReview(db, change);
}
