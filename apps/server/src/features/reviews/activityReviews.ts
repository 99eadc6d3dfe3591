import { reviewRequested } from "@stomp/contract/championships/notifications";
import type { ReviewStatus } from "@stomp/contract/championships/schemas";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";
import { notifyRole } from "../account/notifyRole";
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
  const { userId, nowMs } = request;
  const activity = await readActivity(db, { id, userId });
  if (activity.status === "saved")
    throw new ApiError(409, "NOT_FLAGGED", "The activity is not flagged.");

  const subject = { activityId: id };
  const wasWaiting = statusOf(await listReviews(db, subject)).isWaiting;
  const flags = activity.flags.map((reason) => ({ reason, subjectId: id }));
  if (activity.status === "rejected") await openAppeal(db, subject, request);
  else await openReview(db, subject, { ...request, flags });
  if (!wasWaiting)
    await notifyRole(db, reviewRequested, { role: "organiser", exceptId: userId, nowMs });
}

/** An edit that lifts the flag leaves a moderator nothing to decide. */
export async function dropNeedlessReview(db: Db, { before, after }: ActivityChange): Promise<void> {
  if (before?.status === "flagged" && after?.status === "saved")
    await dropUndecided(db, { activityId: after.id });
}
