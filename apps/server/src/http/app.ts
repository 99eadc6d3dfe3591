import { getConnInfo } from "@hono/node-server/conninfo";
import { OpenAPIHandler } from "@orpc/openapi/fetch";
import { onError, type AnyRouter } from "@orpc/server";
import type { Context, MiddlewareHandler } from "hono";
import { except } from "hono/combine";
import { cors } from "hono/cors";
import { requestId } from "hono/request-id";
import { secureHeaders } from "hono/secure-headers";
import { sql } from "kysely";
import type { Caller, ServerContext } from "../context";
import { notFound, replyErrorOf } from "./errors";
import { measureRequests } from "./metrics";
import { openApiDocument } from "./openApi";
import { callerOf, type RequestContext } from "./procedures";
import { limitBody, rawRoutes, type HttpEnvironment, type RawRoutes } from "./rawRoutes";

type AppParts = {
  context: ServerContext;
  router: AnyRouter;
  routes: RawRoutes[];
  publicPaths: string[];
  findCaller(accessToken: string): Promise<Caller | null>;
};

export function createApp(parts: AppParts): RawRoutes {
  const { context, routes, publicPaths } = parts;
  const app = rawRoutes();

  app.use(requestId({ limitLength: 64 }), logRequests(context));
  if (context.settings.metricsToken) app.use(measureRequests(context.settings.metricsToken));
  app.use(secureHeaders(), forbidCaching, allowAnyOrigin);
  app.options("*", cors({ maxAge: 3600 }));
  app.use(identifyCaller(parts));
  app.use(except(["/health", "/openapi.json", ...publicPaths], requireCaller));

  app.get("/health", async (http) => {
    await sql`select 1`.execute(context.db);
    return http.json({ status: "ok" });
  });
  app.get("/openapi.json", async (http) => http.json(await openApiDocument()));
  for (const area of routes) app.route("/", area);

  app.post("/activities", limitBody("An activity", 16));
  app.use(except("/activities", limitBody("A request", 1)), serveContract(parts));

  app.onError((thrown, http) => {
    discardBody(http.req.raw);
    const error = report(context, thrown, http.var.requestId);
    // The contract's client reads a refusal's code only from this whole form.
    return Response.json(error.toJSON(), { status: error.status });
  });
  return app;
}

function identifyCaller({ context, findCaller }: AppParts): MiddlewareHandler<HttpEnvironment> {
  return async (http, next) => {
    const accessToken = http.req.header("authorization")?.match(/^Bearer (.+)$/i)?.[1];
    const caller = accessToken ? await findCaller(accessToken) : null;
    http.set("context", {
      ...context,
      caller,
      ipAddress: ipAddressOf(http, context.settings.proxyCount),
    });
    await next();
  };
}

/** A copy in a phone's HTTP cache would outlive a sign-out or a withdrawn consent. */
const forbidCaching: MiddlewareHandler = async (http, next) => {
  await next();
  http.res.headers.set("cache-control", "no-store");
};

/**
 * Only a bearer token signs a request in, never a cookie, so any origin may call. `cors` answers
 * only the preflight, since it would turn every reply into a stream of unknown length.
 */
const allowAnyOrigin: MiddlewareHandler = async (http, next) => {
  await next();
  http.res.headers.set("access-control-allow-origin", "*");
};

const requireCaller: MiddlewareHandler<HttpEnvironment> = async (http, next) => {
  callerOf(http.var.context);
  await next();
};

type ContractContext = RequestContext & { requestId: string; setReply(reply: unknown): void };

function serveContract({ context, router }: AppParts): MiddlewareHandler<HttpEnvironment> {
  const handler = new OpenAPIHandler<ContractContext>(router, {
    clientInterceptors: [
      onError((thrown, { context: { requestId } }) => {
        throw report(context, thrown, requestId);
      }),
      // A checked reply is plain JSON. oRPC would copy it value by value, looking for dates and files.
      async ({ next, context: { setReply } }) => setReply(await next()),
    ],
  });
  return async (http) => {
    let reply: unknown;
    const setReply = (checked: unknown) => void (reply = checked);
    const { response } = await handler.handle(http.req.raw, {
      context: { ...http.var.context, requestId: http.var.requestId, setReply },
    });
    if (!response) throw notFound("endpoint");
    return reply === undefined ? response : Response.json(reply);
  };
}

/** A body that is left unread stalls its connection, and the next request on it is lost. */
function discardBody({ body }: Request): void {
  // It rejects where the body has been read already or its sender has gone.
  body?.pipeTo(new WritableStream()).catch(() => undefined);
}

function report({ logger }: ServerContext, thrown: unknown, requestId: string) {
  const error = replyErrorOf(thrown);
  if (error.status >= 500) logger.error({ requestId, error: thrown }, "request failed");
  return error;
}

/** Queries hold positions and the rest of a path holds ids, so only its first part is logged. */
function logRequests({ logger }: ServerContext): MiddlewareHandler {
  return async (http, next) => {
    const startedAtMs = performance.now();
    await next();
    const { method, path } = http.req;
    const durationMs = Math.round(performance.now() - startedAtMs);
    logger.info(
      {
        requestId: http.var.requestId,
        method,
        resource: path.split("/")[1],
        status: http.res.status,
        durationMs,
      },
      "request",
    );
  };
}

/** A client can write anything into X-Forwarded-For, so only our own proxies' entries count. */
function ipAddressOf(http: Context, proxyCount: number): string {
  const forwarded =
    proxyCount > 0 ? http.req.header("x-forwarded-for")?.split(",").at(-proxyCount) : undefined;
  return forwarded?.trim() ?? getConnInfo(http).remote.address ?? "unknown";
}
