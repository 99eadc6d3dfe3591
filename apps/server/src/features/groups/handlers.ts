import { approaching, change, optedIn } from "../social/procedures";
import {
  deleteOwnGroup,
  inviteToGroup,
  joinGroup,
  leaveGroup,
  removeMember,
  saveGroup,
} from "./changeGroups";
import { readLeaderboard } from "./leaderboard";
import { listMembers, listOwnGroups, readGroup, searchGroups } from "./readGroups";

const { groups } = optedIn.social;

export const groupHandlers = {
  listOwn: groups.listOwn.handler(({ input, context: { db, userId } }) =>
    listOwnGroups(db, userId, input.cursor),
  ),
  search: groups.search.handler(({ input, context: { db, userId } }) =>
    searchGroups(db, userId, input),
  ),
  get: groups.get.handler(({ input, context: { db, userId } }) => readGroup(db, userId, input.id)),
  listMembers: groups.listMembers.handler(({ input, context: { db, userId } }) =>
    listMembers(db, userId, input),
  ),
  leaderboard: groups.leaderboard.handler(async ({ input, context: { db, userId, clock } }) => ({
    items: await readLeaderboard(db, { userId, nowMs: clock.nowMs() }, input),
  })),
  save: approaching.social.groups.save.handler(change(saveGroup)),
  delete: groups.delete.handler(change(deleteOwnGroup)),
  join: groups.join.handler(change(joinGroup)),
  leave: groups.leave.handler(change(leaveGroup)),
  invite: approaching.social.groups.invite.handler(change(inviteToGroup)),
  removeMember: groups.removeMember.handler(change(removeMember)),
};
