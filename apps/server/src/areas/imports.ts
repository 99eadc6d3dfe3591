import { HOUR_MS } from "@stomp/rules/time";
import { CALLBACK_PATH } from "../features/imports/integrations";
import { forgetOldImports } from "../features/imports/jobs";
import { startArchiveRunner } from "../workflows/imports/archiveRunner";
import { fetchDueWorkouts } from "../workflows/imports/fetchWorkouts";
import { importsHandlers } from "../workflows/imports/handlers";
import { importRoutes } from "../workflows/imports/importFile";
import { routeImportRoutes } from "../workflows/imports/importRoute";
import { GARMIN_PUSH_PATH, providerRoutes } from "../workflows/imports/providerRoutes";
import type { Area } from "./area";

export const imports = {
  handlers: importsHandlers,
  routes: [importRoutes, routeImportRoutes, providerRoutes],
  publicPaths: [CALLBACK_PATH, GARMIN_PUSH_PATH],
  jobs: [fetchDueWorkouts, forgetOldImports],
  async start(context, httpServer) {
    // Node cuts a request off after five minutes, and gigabytes from a phone take longer.
    httpServer.requestTimeout = HOUR_MS;
    return startArchiveRunner(context);
  },
} satisfies Area;
