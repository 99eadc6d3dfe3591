import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import { getRequestListener } from "@hono/node-server";
import compression from "compression";
import type { RawRoutes } from "./rawRoutes";

/** On a map's reply the usual level of 6 takes over twice as long, and saves 6%. */
const GZIP_LEVEL = 4;
/** Each chunk is a trip to another thread, and most maps fit in one of these. */
const GZIP_CHUNK_BYTES = 64 * 1024;
/** Proxies keep an idle connection for a minute, and would lose a request sent just as we close it. */
const KEEP_ALIVE_MS = 75_000;

/** The library's types are written for Express, but it takes Node's own request and reply. */
type Middleware = (request: IncomingMessage, reply: ServerResponse, next: () => void) => void;

export function createHttpServer(app: RawRoutes): Server {
  const compress = compression({ level: GZIP_LEVEL, chunkSize: GZIP_CHUNK_BYTES }) as Middleware;
  const answer = getRequestListener(app.fetch);
  return createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, reply) =>
    compress(request, reply, () => answer(request, reply)),
  );
}
