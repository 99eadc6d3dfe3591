import { asCommand } from "../../call";
import { newestFirstPage } from "../../db/paging";
import { inTransaction } from "../../db/transaction";
import { signedIn } from "../../http/procedures";
import { findOrAddCode, reportOn } from "./codes";
import { sumCredits } from "./ledger";
import { applyAsPartner, decideApplication, listApplications, readPartnership } from "./partners";
import { enterCode, readWelcome } from "./referrals";

const { credits } = signedIn;

export const creditsHandlers = {
  getBalance: credits.getBalance.handler(async ({ context: { db, userId, pricing } }) => ({
    balanceCents: await sumCredits(db, userId),
    currency: pricing.currency,
  })),

  listEntries: credits.listEntries.handler(({ input, context: { db, userId } }) =>
    newestFirstPage(
      db.selectFrom("creditEntry").selectAll().where("userId", "=", userId),
      { time: "createdAtMs", id: "id" },
      input.cursor,
    ),
  ),

  getReferral: credits.getReferral.handler(async ({ context }) => {
    const { db, userId } = context;
    const code = await inTransaction(db, (db) =>
      findOrAddCode(db, { userId, kind: "referral", rewardCents: null }),
    );
    return { ...(await reportOn(context, code)), welcome: await readWelcome(db, userId) };
  }),

  enterCode: credits.enterCode.handler(
    asCommand(({ db, userId }, { code }) => enterCode(db, userId, code)),
  ),

  getPartnership: credits.getPartnership.handler(({ context }) =>
    readPartnership(context, context.userId),
  ),

  applyAsPartner: credits.applyAsPartner.handler(async ({ input, context }) => {
    await applyAsPartner(context, context.userId, input);
    return {};
  }),

  listApplications: credits.listApplications.handler(({ input, context }) =>
    listApplications(context, context.userId, input.cursor),
  ),

  approve: credits.approve.handler(
    asCommand((call, input) =>
      decideApplication(call, call.userId, { ...input, state: "approved" }),
    ),
  ),

  decline: credits.decline.handler(
    asCommand((call, input) =>
      decideApplication(call, call.userId, { ...input, state: "declined" }),
    ),
  ),
};
