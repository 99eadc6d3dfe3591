import { asCommand } from "../../call";
import { withRole } from "../../features/account/withRole";
import { countFlags } from "../../features/championships/flagCount";
import { checkWinnersPhotos } from "../../features/championships/winnersPhotos";
import { readActivityReview, requestActivityReview } from "../../features/reviews/activityReviews";
import { listQueue } from "../../features/reviews/queue";
import { signedIn } from "../../http/procedures";
import { decideReview } from "./decideReview";
import { readCase, readRecording } from "./readCase";

const athlete = signedIn.championships.reviews;
const moderator = withRole("organiser").championships.reviews;

export const reviewHandlers = {
  getForActivity: athlete.getForActivity.handler(({ input: { id }, context: { db, userId } }) =>
    readActivityReview(db, { userId, id }),
  ),

  requestForActivity: athlete.requestForActivity.handler(
    asCommand(({ db, userId, nowMs }, { id, text }) =>
      requestActivityReview(db, { id, userId, plea: text, nowMs }),
    ),
  ),

  list: moderator.list.handler(({ input, context }) =>
    listQueue(context.db, context.userId, input),
  ),
  countFlags: moderator.countFlags.handler(({ input, context }) => countFlags(context, input.id)),
  checkWinnersPhotos: moderator.checkWinnersPhotos.handler(async ({ input, context }) => {
    await checkWinnersPhotos(context, input.id);
    return {};
  }),
  get: moderator.get.handler(({ input, context }) => readCase(context, input.id)),
  getRecording: moderator.getRecording.handler(({ input, context }) =>
    readRecording(context, input),
  ),
  decide: moderator.decide.handler(asCommand(decideReview)),
};
