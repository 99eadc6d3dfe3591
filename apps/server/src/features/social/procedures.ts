import { HOUR_MS } from "@stomp/rules/time";
import { signedIn } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { requireOptedIn } from "./standing";

const APPROACHES: RateLimit = {
  name: "socialApproaches",
  maxCount: 200,
  windowMs: HOUR_MS,
  message: "An account can post, comment, ask or invite 200 times an hour.",
};

export const optedIn = signedIn.use(async ({ context, next }) => {
  await requireOptedIn(context.db, context.userId);
  return next();
});

/** For whatever puts something before other athletes. */
export const approaching = optedIn.use(async ({ context, next }) => {
  await spendAllowance(context, APPROACHES, context.userId);
  return next();
});
