import { parse } from "node:path";
import { inTransaction } from "../../db/transaction";
import { parseInWorker } from "../../features/imports/parseInWorker";
import { createPrivateRoute } from "../../features/routes/createRoute";
import { ApiError } from "../../http/errors";
import { callerOf } from "../../http/procedures";
import { limitBody, rawRoutes } from "../../http/rawRoutes";
import { refusalError } from "./importFile";

/** Takes a file that `POST /imports` refused for having no times. */
export const routeImportRoutes = rawRoutes().post(
  "/imports/routes",
  limitBody("A route file", 64),
  async (http) => {
    const { db, clock, logger } = http.var.context;
    const { userId } = callerOf(http.var.context);
    const bytes = new Uint8Array(await http.req.arrayBuffer());
    const {
      route,
      refusals: [refusal],
    } = await parseInWorker(logger, { bytes });
    if (!route) {
      throw refusal
        ? refusalError(refusal)
        : new ApiError(422, "NOT_A_ROUTE", "The track has times, so it is an activity.");
    }

    const fileTitle = parse(http.req.query("filename") ?? "").name;
    const name = (route.title || fileTitle || "GPX").replaceAll("\0", "");
    const newRoute = { userId, name, lines: [route.points], nowMs: clock.nowMs() };
    return http.json(await inTransaction(db, (db) => createPrivateRoute(db, newRoute)));
  },
);
