import type { Db } from "../../db/database";
import type { ActivityChange } from "../../features/activities/activityChange";
import { updateProgress } from "../../features/progress/updateProgress";
import { updateScores } from "../../features/rankings/scores";

/** Everything that depends on an athlete's activities, brought up to date in the same transaction. */
export async function followChange(db: Db, change: ActivityChange): Promise<void> {
  await updateProgress(db, change);
  await updateScores(db, change);
}
