import { HOUR_MS } from "@stomp/rules/time";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import { signedIn } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { requireOptedIn } from "./standing";

const APPROACHES: RateLimit = {
  name: "socialApproaches",
  maxCount: 200,
  windowMs: HOUR_MS,
  message: "An account can post, comment, ask or invite 200 times an hour.",
};

/** Who makes a change, and when. */
export type Actor = { userId: string; nowMs: number };

export const optedIn = signedIn.use(async ({ context, next }) => {
  await requireOptedIn(context.db, context.userId);
  return next();
});

/** For whatever puts something before other athletes. */
export const approaching = optedIn.use(async ({ context, next }) => {
  await spendAllowance(context, APPROACHES, context.userId);
  return next();
});

type Call<Input> = { input: Input; context: ServerContext & { userId: string } };

/** The handler that runs a change in one transaction, and replies that it is done. */
export function change<Input>(
  useCase: (db: Db, actor: Actor, input: Input) => Promise<void>,
): (call: Call<Input>) => Promise<Record<string, never>> {
  return async ({ input, context: { db, userId, clock } }) => {
    await inTransaction(db, (db) => useCase(db, { userId, nowMs: clock.nowMs() }, input));
    return {};
  };
}
