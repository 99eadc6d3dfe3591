import { asCommand, transact } from "../../call";
import { signedIn } from "../../http/procedures";
import { withRole } from "../account/withRole";
import { listChampionships, listManaged, readDetail, readViewed } from "./browse";
import { appealEntry } from "./checks";
import { closeChampionship, exportResults } from "./closing";
import { readOwnParticipation } from "./entries";
import { listJudgedActivities } from "./evidence";
import { joinChampionship, payEntry, withdrawEntry } from "./joining";
import {
  announce,
  cancelChampionship,
  deleteDraft,
  publishChampionship,
  saveChampionship,
} from "./organise";
import { claimPrize, listClaims } from "./prizes";
import { pageOfLines, readTeamResult } from "./standings";
import { issueProofCode, submitResult, weighIn } from "./submissions";

const athlete = signedIn.championships;
const organiser = withRole("organiser").championships.organiser;

export const athleteHandlers = {
  list: athlete.list.handler(({ input, context }) => listChampionships(context, input)),
  get: athlete.get.handler(({ input, context }) => readDetail(context, input.id)),
  join: athlete.join.handler(asCommand(joinChampionship)),
  pay: athlete.pay.handler(({ input, context }) => payEntry(context, input.id)),
  withdraw: athlete.withdraw.handler(asCommand(withdrawEntry)),
  appeal: athlete.appeal.handler(asCommand(appealEntry)),
  claimPrize: athlete.claimPrize.handler(asCommand(claimPrize)),

  listStandings: athlete.listStandings.handler(async ({ input, context }) => {
    const { db, userId } = context;
    const { championship, entry } = await readViewed(context, input.id);
    return pageOfLines(db, entry ?? { userId, teamId: null }, championship, input.cursor);
  }),

  getTeamResult: athlete.getTeamResult.handler(async ({ input, context }) => {
    const { championship } = await readViewed(context, input.id);
    return readTeamResult(context, championship, input.teamId);
  }),

  listActivities: athlete.listActivities.handler(async ({ input, context }) =>
    listJudgedActivities(context.db, await readOwnParticipation(context, input.id), input.cursor),
  ),

  submit: athlete.submit.handler(async ({ input, context }) => {
    await submitResult(context, input);
    return {};
  }),

  issueProofCode: athlete.issueProofCode.handler(({ input, context }) =>
    transact(context, (call) => issueProofCode(call, input)),
  ),

  weighIn: athlete.weighIn.handler(async ({ input, context }) => {
    await weighIn(context, input);
    return {};
  }),
};

export const organiserHandlers = {
  list: organiser.list.handler(({ input, context }) => listManaged(context, input.cursor)),
  save: organiser.save.handler(asCommand(saveChampionship)),
  deleteDraft: organiser.deleteDraft.handler(asCommand(deleteDraft)),
  publish: organiser.publish.handler(asCommand(publishChampionship)),
  announce: organiser.announce.handler(asCommand(announce)),
  cancel: organiser.cancel.handler(asCommand(cancelChampionship)),
  listClaims: organiser.listClaims.handler(({ input, context }) => listClaims(context, input)),

  getFeeCurrency: organiser.getFeeCurrency.handler(({ context: { paymentProvider, pricing } }) => ({
    currency: paymentProvider ? pricing.currency : null,
  })),

  close: organiser.close.handler(async ({ input, context }) => {
    await closeChampionship(context, input.id);
    return {};
  }),

  exportResults: organiser.exportResults.handler(async ({ input, context }) => ({
    csv: await exportResults(context, input.id),
  })),
};
