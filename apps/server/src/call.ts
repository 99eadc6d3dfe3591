import type { CallerContext } from "./context";
import type { Db } from "./db/database";
import { inTransaction } from "./db/transaction";

/** Who is asking, and when. It is all that a use case needs if it uses no service. */
export type Call = { db: Db; userId: string; nowMs: number };

export function callOf({ db, userId, clock }: CallerContext): Call {
  return { db, userId, nowMs: clock.nowMs() };
}

/** Runs the work in one transaction, which is the `db` of the call that it is given. */
export function transact<Result>(
  context: CallerContext,
  work: (call: CallerContext & Call) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context.db, (db) => work({ ...context, db, nowMs: context.clock.nowMs() }));
}

/** The handler of a use case that runs in one transaction, and replies only that it is done. */
export function asCommand<Input>(
  useCase: (call: CallerContext & Call, input: Input) => Promise<void>,
): (request: { context: CallerContext; input: Input }) => Promise<Record<string, never>> {
  return async ({ context, input }) => {
    await transact(context, (call) => useCase(call, input));
    return {};
  };
}
