import { implement } from "@orpc/server";
import { contract } from "@stomp/contract";
import type { Caller, ServerContext } from "../context";
import { signedOut } from "./errors";

export type RequestContext = ServerContext & { caller: Caller | null; ipAddress: string };

/** For the handlers of public paths. */
export const anyone = implement(contract).$context<RequestContext>();

export const signedIn = anyone.use(({ context, next }) => next({ context: callerOf(context) }));

export function callerOf({ caller }: RequestContext): Caller {
  if (!caller) throw signedOut();
  return caller;
}
