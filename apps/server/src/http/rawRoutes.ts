import { Hono, type MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "./errors";
import type { RequestContext } from "./procedures";

const MEGABYTE = 1024 * 1024;

export type HttpEnvironment = { Variables: { context: RequestContext } };

/** Routes outside the contract: files, webhooks and pages. */
export type RawRoutes = Hono<HttpEnvironment>;

export function rawRoutes(): RawRoutes {
  return new Hono();
}

/** `what` starts the refusal's sentence, such as "An image". */
export function limitBody(what: string, maxMegabytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxMegabytes * MEGABYTE,
    onError() {
      throw new ApiError(413, "TOO_LARGE", `${what} can be at most ${maxMegabytes} MB.`);
    },
  });
}
