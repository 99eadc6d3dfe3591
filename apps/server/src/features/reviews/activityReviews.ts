import type { ReviewStatus } from "@stomp/contract/championships/schemas";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";
import type { ActivityChange } from "../activities/activityChange";
import { readActivity, type OwnActivity } from "../activities/queries";
import { dropUndecided, listReviews, openAppeal, openReview, statusOf } from "./reviews";

export async function readActivityReview(db: Db, own: OwnActivity): Promise<ReviewStatus> {
  const { id } = await readActivity(db, own);
  return statusOf(await listReviews(db, { activityId: id }));
}

export async function requestActivityReview(
  db: Db,
  { id, ...request }: OwnActivity & { plea: string; nowMs: number },
): Promise<void> {
  const activity = await readActivity(db, { id, userId: request.userId });
  if (activity.status === "saved")
    throw new ApiError(409, "NOT_FLAGGED", "The activity is not flagged.");
  if (activity.status === "rejected") return openAppeal(db, { activityId: id }, request);
  const flags = activity.flags.map((reason) => ({ reason, subjectId: id }));
  return openReview(db, { activityId: id }, { ...request, flags });
}

/** An edit that lifts the flag leaves a moderator nothing to decide. */
export async function dropNeedlessReview(db: Db, { before, after }: ActivityChange): Promise<void> {
  if (before?.status === "flagged" && after?.status === "saved")
    await dropUndecided(db, { activityId: after.id });
}
