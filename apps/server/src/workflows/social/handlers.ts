import { HOUR_MS } from "@stomp/rules/time";
import { asCommand, transact } from "../../call";
import { withRole } from "../../features/account/withRole";
import { signedIn } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { listReports } from "./queue";
import { createReport, decideReport, liftSuspension } from "./reports";

const REPORTS: RateLimit = {
  name: "abuseReports",
  maxCount: 30,
  windowMs: HOUR_MS,
  message: "An account can send 30 reports an hour.",
};

const { reports } = signedIn.social;
const moderator = withRole("organiser").social.reports;

export const reportHandlers = {
  create: reports.create.handler(async ({ input, context }) => {
    await spendAllowance(context, REPORTS, context.userId);
    await transact(context, (call) => createReport(call, input));
    return {};
  }),
  list: moderator.list.handler(({ input, context: { db, userId } }) =>
    listReports(db, userId, input),
  ),
  decide: moderator.decide.handler(asCommand(decideReport)),
  liftSuspension: moderator.liftSuspension.handler(asCommand(liftSuspension)),
};
