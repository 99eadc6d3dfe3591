import { HOUR_MS } from "@stomp/rules/time";
import { change } from "../../features/social/procedures";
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

export const reportHandlers = {
  create: reports.create.handler(async (call) => {
    await spendAllowance(call.context, REPORTS, call.context.userId);
    return change(createReport)(call);
  }),
  list: reports.list.handler(({ input, context: { db, userId } }) =>
    listReports(db, userId, input),
  ),
  decide: reports.decide.handler(change(decideReport)),
  liftSuspension: reports.liftSuspension.handler(change(liftSuspension)),
};
