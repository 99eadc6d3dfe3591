import { asCommand } from "../../call";
import { inTransaction } from "../../db/transaction";
import { signedIn } from "../../http/procedures";
import { requirePremium } from "../subscription/subscription";
import { createTeam, joinTeam, leaveTeam, readOwnTeam, removeMember } from "./teams";

const { teams } = signedIn.championships;

export const teamHandlers = {
  getOwn: teams.getOwn.handler(async ({ context }) => ({
    team: await readOwnTeam(context.db, context.userId),
  })),

  create: teams.create.handler(async ({ input, context }) => {
    await requirePremium(context, context.userId, "championships");
    await inTransaction(context.db, (db) => createTeam(db, context.userId, input.name));
    return {};
  }),

  join: teams.join.handler(async ({ input, context }) => {
    await requirePremium(context, context.userId, "championships");
    await inTransaction(context.db, (db) => joinTeam(db, context.userId, input.code));
    return {};
  }),

  leave: teams.leave.handler(asCommand(({ db, userId }) => leaveTeam(db, userId))),

  removeMember: teams.removeMember.handler(
    asCommand(({ db, userId }, { id }) => removeMember(db, userId, id)),
  ),
};
