import { inTransaction } from "../../db/transaction";
import { requireRole } from "../../features/account/roles";
import { asCommand } from "../../features/championships/asCommand";
import { readActivityReview, requestActivityReview } from "../../features/reviews/activityReviews";
import { listQueue } from "../../features/reviews/queue";
import { signedIn } from "../../http/procedures";
import { decideReview } from "./decideReview";
import { readCase, readRecording } from "./readCase";

const athlete = signedIn.championships.reviews;
const moderator = athlete.use(async ({ context, next }) => {
  await requireRole(context.db, context.userId, "organiser");
  return next();
});

export const reviewHandlers = {
  getForActivity: athlete.getForActivity.handler(({ input: { id }, context: { db, userId } }) =>
    readActivityReview(db, { userId, id }),
  ),

  requestForActivity: athlete.requestForActivity.handler(async ({ input, context }) => {
    const request = {
      id: input.id,
      userId: context.userId,
      plea: input.text,
      nowMs: context.clock.nowMs(),
    };
    await inTransaction(context.db, (db) => requestActivityReview(db, request));
    return {};
  }),

  list: moderator.list.handler(({ input, context }) =>
    listQueue(context.db, context.userId, input),
  ),
  get: moderator.get.handler(({ input, context }) => readCase(context, input.id)),
  getRecording: moderator.getRecording.handler(({ input, context }) =>
    readRecording(context, input),
  ),
  decide: moderator.decide.handler(asCommand(decideReview)),
};
