import type { MiddlewareHandler } from "hono";
import { timingSafeEqual } from "hono/utils/buffer";
import { collectDefaultMetrics, Histogram, Registry } from "prom-client";
import { notFound } from "./errors";

/** Anyone can make up a path, and each new label value costs memory for good. */
const STATUSES_OF_UNKNOWN_PATHS = [401, 403, 404, 413];

/** Times every request, and shows the figures at /metrics to whoever has the token. */
export function measureRequests(token: string): MiddlewareHandler {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const durations = new Histogram({
    name: "stomp_request_duration_seconds",
    help: "Time until a request's reply begins",
    labelNames: ["method", "resource", "status"],
    registers: [register],
  });

  return async (http, next) => {
    const { method, path } = http.req;
    if (path === "/metrics") {
      if (!(await timingSafeEqual(http.req.header("authorization") ?? "", `Bearer ${token}`)))
        throw notFound("endpoint");
      return http.body(await register.metrics(), 200, { "content-type": register.contentType });
    }
    const stopTimer = durations.startTimer();
    await next();
    const { status } = http.res;
    stopTimer({
      method,
      status,
      resource: STATUSES_OF_UNKNOWN_PATHS.includes(status) ? "" : path.split("/")[1],
    });
  };
}
