import { asCommand } from "../../call";
import { signedIn } from "../../http/procedures";
import { withRole } from "../account/withRole";
import { listCreditEntries, sumCredits } from "./ledger";
import {
  applyAsPartner,
  approveApplication,
  declineApplication,
  listApplications,
  readPartnership,
} from "./partners";
import { enterCode, readReferral } from "./referrals";

const { credits } = signedIn;
const organiser = withRole("organiser").credits;

export const creditsHandlers = {
  getBalance: credits.getBalance.handler(async ({ context: { db, userId, pricing } }) => ({
    balanceCents: await sumCredits(db, userId),
    currency: pricing.currency,
  })),
  listEntries: credits.listEntries.handler(({ input, context: { db, userId } }) =>
    listCreditEntries(db, userId, input.cursor),
  ),

  getReferral: credits.getReferral.handler(({ context }) => readReferral(context)),
  enterCode: credits.enterCode.handler(asCommand(enterCode)),

  getPartnership: credits.getPartnership.handler(({ context }) => readPartnership(context)),
  applyAsPartner: credits.applyAsPartner.handler(asCommand(applyAsPartner)),

  listApplications: organiser.listApplications.handler(({ input, context }) =>
    listApplications(context, input.cursor),
  ),
  approve: organiser.approve.handler(asCommand(approveApplication)),
  decline: organiser.decline.handler(asCommand(declineApplication)),
};
