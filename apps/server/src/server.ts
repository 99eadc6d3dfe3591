import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { areas, router } from "./areas/areas";
import type { ServerContext } from "./context";
import { openDatabase } from "./db/open";
import { findCaller } from "./features/auth/sessions";
import { createApp } from "./http/app";
import { createHttpServer } from "./http/httpServer";
import { startJobs } from "./jobs/runner";
import { startRealtime } from "./realtime/startRealtime";
import type { Services } from "./services/services";
import type { Settings } from "./settings";

const IDLE_SWEEP_MS = 20;

export type RunningServer = {
  port: number;
  context: ServerContext;
  /** Runs the jobs that are due without waiting for the next round. */
  runDueJobs(): Promise<void>;
  /** Checks every socket without waiting for the next heartbeat. */
  sendHeartbeat(): Promise<void>;
  close(): Promise<void>;
};

export async function createServer(settings: Settings, services: Services): Promise<RunningServer> {
  const db = await openDatabase(settings, services.logger);
  const mediaUses = areas.flatMap((area) => area.mediaUses ?? []);
  const context: ServerContext = { ...services, db, settings, mediaUses };
  const identify = (accessToken: string) => findCaller(context, accessToken);
  const app = createApp({
    context,
    router,
    routes: areas.flatMap((area) => area.routes ?? []),
    publicPaths: areas.flatMap((area) => area.publicPaths ?? []),
    findCaller: identify,
  });

  const httpServer = createHttpServer(app);
  const channels = areas.flatMap((area) => area.channels ?? []);
  const realtime = await startRealtime(httpServer, { context, channels, findCaller: identify });
  const stopAreas = await Promise.all(areas.map((area) => area.start?.(context, httpServer)));
  await once(httpServer.listen(settings.port, settings.host), "listening");
  const { port } = httpServer.address() as AddressInfo;
  const jobs = startJobs(
    context,
    areas.flatMap((area) => area.jobs ?? []),
  );
  services.logger.info({ host: settings.host, port }, "listening");

  async function close(): Promise<void> {
    const closed = once(httpServer.close(), "close");
    // `close` ends only the connections that are idle at that moment.
    const sweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_MS);
    await Promise.all([closed, jobs.stop(), realtime.stop(), ...stopAreas.map((stop) => stop?.())]);
    clearInterval(sweep);
    await db.destroy();
  }

  return { port, context, runDueJobs: jobs.runDue, sendHeartbeat: realtime.beat, close };
}
