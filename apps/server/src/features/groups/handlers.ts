import { asCommand, callOf } from "../../call";
import { approaching, optedIn } from "../social/procedures";
import {
  deleteOwnGroup,
  inviteToGroup,
  joinGroup,
  leaveGroup,
  removeMember,
  saveGroup,
} from "./changeGroups";
import { listInvitees } from "./invitees";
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
  listInvitees: groups.listInvitees.handler(({ input, context: { db, userId } }) =>
    listInvitees(db, userId, input),
  ),
  leaderboard: groups.leaderboard.handler(async ({ input, context }) => ({
    items: await readLeaderboard(callOf(context), input),
  })),
  save: approaching.social.groups.save.handler(asCommand(saveGroup)),
  delete: groups.delete.handler(asCommand(deleteOwnGroup)),
  join: groups.join.handler(asCommand(joinGroup)),
  leave: groups.leave.handler(asCommand(leaveGroup)),
  invite: approaching.social.groups.invite.handler(asCommand(inviteToGroup)),
  removeMember: groups.removeMember.handler(asCommand(removeMember)),
};
