import { inTransaction } from "../../db/transaction";
import type { CallerContext } from "./championships";

type Request<Input> = { input: Input; context: CallerContext };

/** The handler of a use case that runs in one transaction and has nothing to reply. */
export function asCommand<Input>(
  useCase: (context: CallerContext, input: Input) => Promise<void>,
): (request: Request<Input>) => Promise<Record<string, never>> {
  return async ({ input, context }) => {
    await inTransaction(context.db, (db) => useCase({ ...context, db }, input));
    return {};
  };
}
