import { HOUR_MS } from "@stomp/rules/time";
import { asCommand } from "../../call";
import { signedIn } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { listPeople, listRequests, readAthlete, searchAthletes } from "./athletes";
import { block, listBlocks, unblock } from "./blocks";
import { listOwnTags, readPartners, removeOwnTag, tagPartner, untagPartner } from "./partnerTags";
import { approaching, optedIn } from "./procedures";
import { suggestPartners } from "./suggestPartners";
import { approveFollower, befriend, follow, removeFollower, unfollow, unfriend } from "./ties";

const PARTNER_SEARCHES: RateLimit = {
  name: "partnerSearches",
  maxCount: 60,
  windowMs: HOUR_MS,
  message: "An account can look for training partners 60 times an hour.",
};

const { athletes, partners } = optedIn.social;

export const athleteHandlers = {
  search: athletes.search.handler(({ input, context: { db, userId } }) =>
    searchAthletes(db, userId, input),
  ),
  get: athletes.get.handler(({ input, context: { db, userId } }) =>
    readAthlete(db, { viewerId: userId, athleteId: input.id }),
  ),
  list: athletes.list.handler(({ input, context: { db, userId } }) =>
    listPeople(db, { viewerId: userId, athleteId: input.id }, input),
  ),
  listRequests: athletes.listRequests.handler(({ input, context: { db, userId } }) =>
    listRequests(db, userId, input.cursor),
  ),
  follow: approaching.social.athletes.follow.handler(asCommand(follow)),
  unfollow: athletes.unfollow.handler(asCommand(unfollow)),
  approveFollower: athletes.approveFollower.handler(asCommand(approveFollower)),
  removeFollower: athletes.removeFollower.handler(asCommand(removeFollower)),
  befriend: approaching.social.athletes.befriend.handler(asCommand(befriend)),
  unfriend: athletes.unfriend.handler(asCommand(unfriend)),
};

// Routes are open to all, so blocking their authors takes no opt-in.
const { blocks } = signedIn.social;

export const blockHandlers = {
  list: blocks.list.handler(({ input, context: { db, userId } }) =>
    listBlocks(db, userId, input.cursor),
  ),
  add: blocks.add.handler(asCommand(block)),
  remove: blocks.remove.handler(asCommand(unblock)),
};

export const partnerHandlers = {
  suggest: partners.suggest.handler(async ({ input, context }) => {
    await spendAllowance(context, PARTNER_SEARCHES, context.userId);
    return { items: await suggestPartners(context.db, context.userId, input.samples) };
  }),
  list: partners.list.handler(async ({ input: { id }, context: { db, userId } }) => {
    const partnersIn = await readPartners(db, userId, [{ userId, id }]);
    return { items: partnersIn({ userId, id }) };
  }),
  tag: approaching.social.partners.tag.handler(asCommand(tagPartner)),
  untag: partners.untag.handler(asCommand(untagPartner)),
  listOwnTags: partners.listOwnTags.handler(({ input, context: { db, userId } }) =>
    listOwnTags(db, userId, input.cursor),
  ),
  removeOwnTag: partners.removeOwnTag.handler(asCommand(removeOwnTag)),
};
