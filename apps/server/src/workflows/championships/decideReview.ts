import { activityReviewed } from "@stomp/contract/championships/notifications";
import type { Decision } from "@stomp/contract/championships/reviews";
import type { CallerContext } from "../../context";
import { readAnalysedActivity, type OwnActivity } from "../../features/activities/queries";
import { ruleOnEntry } from "../../features/championships/checks";
import { findParticipation } from "../../features/championships/entries";
import { readWaitingReview } from "../../features/reviews/queue";
import { recordDecision } from "../../features/reviews/reviews";
import { notify } from "../../notifications/notify";
import { followChange } from "../activities/followChange";
import { scoreActivity, type ScoringContext } from "../activities/scoreActivity";

export async function decideReview(
  context: CallerContext,
  { id, decision, text }: { id: string; decision: Decision; text: string },
): Promise<void> {
  const { db, clock, userId: moderatorId } = context;
  const { userId, entryId, activityId } = await readWaitingReview(db, moderatorId, id);
  await recordDecision(db, id, { decision, note: text, moderatorId, decidedAtMs: clock.nowMs() });

  const participation = entryId && (await findParticipation(context, entryId));
  if (participation) await ruleOnEntry(context, participation, decision);
  if (activityId) await ruleOnActivity(context, { userId, id: activityId }, decision);
}

async function ruleOnActivity(
  context: ScoringContext,
  { userId, id }: OwnActivity,
  decision: Decision,
): Promise<void> {
  const { db, clock } = context;
  const nowMs = clock.nowMs();
  const { activity, analysis } = await readAnalysedActivity(db, { userId, id });
  const status = decision === "valid" ? "saved" : "rejected";
  // Scoring keeps the status of an activity whose effort is unchanged.
  const after = await scoreActivity(context, {
    userId,
    facts: activity,
    analysis,
    before: { ...activity, status },
  });
  await followChange(db, { userId, before: activity, after, nowMs });
  await notify(db, activityReviewed, { userIds: [userId], params: { id, decision }, nowMs });
}
