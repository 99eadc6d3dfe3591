import type { Server } from "node:http";
import type { ServerContext } from "../context";
import type { RawRoutes } from "../http/rawRoutes";
import type { Job } from "../jobs/job";
import type { MediaUse } from "../mediaUse";
import type { ChannelAccess } from "../realtime/channelAccess";

/** What one area of the product plugs into the server. */
export type Area = {
  /** Its part of the contract. The router checks their types. */
  handlers?: object;
  routes?: RawRoutes[];
  /** Hono path patterns that need no sign-in. */
  publicPaths?: string[];
  jobs?: Job[];
  channels?: ChannelAccess[];
  /** One for each of its tables that holds image ids. */
  mediaUses?: MediaUse[];
  /** Starts something that lives as long as the server, and returns what stops it. */
  start?(context: ServerContext, httpServer: Server): Promise<() => Promise<void>>;
};
