import { asCommand } from "../../call";
import { signedIn } from "../../http/procedures";
import { createTeam, joinTeam, leaveTeam, readOwnTeam, removeMember } from "./teams";

const { teams } = signedIn.championships;

export const teamHandlers = {
  getOwn: teams.getOwn.handler(async ({ context }) => ({
    team: await readOwnTeam(context.db, context.userId),
  })),

  create: teams.create.handler(asCommand(createTeam)),

  join: teams.join.handler(asCommand(joinTeam)),

  leave: teams.leave.handler(asCommand(({ db, userId }) => leaveTeam(db, userId))),

  removeMember: teams.removeMember.handler(asCommand(removeMember)),
};
