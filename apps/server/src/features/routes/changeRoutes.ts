import type { Route } from "@stomp/contract/routes/schemas";
import { canBecomeRoute } from "@stomp/rules/routes/course";
import type { Call } from "../../call";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";
import { readActivity } from "../activities/queries";
import { shareActivity } from "../activities/sharedActivity";
import { storeRoute } from "./createRoute";
import { readRoute } from "./readRoutes";

type Publication = { userId: string; activityId: string; name: string };
type Rating = { userId: string; routeId: string; stars: number };

export async function publishRoute(
  context: Pick<ServerContext, "db" | "clock" | "random">,
  { userId, activityId, name }: Publication,
): Promise<Route> {
  const { db, clock } = context;
  const own = { userId, id: activityId };
  if (!canBecomeRoute(await readActivity(db, own))) {
    throw new ApiError(422, "NOT_A_ROUTE", "Only an outdoor activity that counts makes a route.");
  }
  const { lines } = await shareActivity(context, own);
  const { id } = await storeRoute(db, { userId, name, lines, nowMs: clock.nowMs() }, activityId);
  return readRoute(db, userId, id);
}

export async function rateRoute(db: Db, { userId, routeId, stars }: Rating): Promise<Route> {
  const { isMine } = await readRoute(db, userId, routeId);
  if (isMine) throw new ApiError(403, "FORBIDDEN", "Nobody rates their own route.");
  await db
    .insertInto("routeRating")
    .values({ routeId, userId, stars })
    .onConflict((conflict) => conflict.columns(["routeId", "userId"]).doUpdateSet({ stars }))
    .execute();
  return readRoute(db, userId, routeId);
}

export async function deleteOwnRoute({ db, userId }: Call, { id }: { id: string }): Promise<void> {
  const route = await db
    .selectFrom("route")
    .select("authorId")
    .where("id", "=", id)
    .executeTakeFirst();
  if (route?.authorId !== userId) throw notFound("route");
  await removeRoute(db, id);
}

/** Takes a route away with its ratings. The caller checks who may. */
export async function removeRoute(db: Db, id: string): Promise<void> {
  await db.deleteFrom("route").where("id", "=", id).execute();
}
