import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { inTransaction } from "../../db/transaction";

/** Who is asking, and when. */
export type Call = { db: Db; userId: string; nowMs: number };
export type CallerContext = ServerContext & { userId: string };

export function callOf({ db, userId, clock }: CallerContext): Call {
  return { db, userId, nowMs: clock.nowMs() };
}

export function transact<Result>(
  context: CallerContext,
  work: (call: Call) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context.db, (db) => work({ ...callOf(context), db }));
}

/** A handler that runs a use case in a transaction, and replies only that it is done. */
export function asChange<Input>(
  work: (call: Call, input: Input) => Promise<void>,
): (request: { context: CallerContext; input: Input }) => Promise<Record<string, never>> {
  return async ({ context, input }) => {
    await transact(context, (call) => work(call, input));
    return {};
  };
}
