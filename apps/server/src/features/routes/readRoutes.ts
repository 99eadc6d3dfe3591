import type { NearbyRoute, Route } from "@stomp/contract/routes/schemas";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import {
  boundsAround,
  METRES_PER_DEGREE,
  metresPerDegreeEast,
  type Position,
} from "@stomp/rules/geo";
import { groupBy } from "@stomp/rules/lists";
import { clipCourse, distanceToLinesM, MAX_ROUTE_M } from "@stomp/rules/routes/course";
import { sql, type InferResult } from "kysely";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { readAppearances } from "../account/appearance";
import { isRouteWelcomeTo } from "../social/conditions";

const SEARCH_RADIUS_M = 25_000;
const NEARBY_COUNT = 30;

type RouteRow = InferResult<ReturnType<typeof selectVisibleRoutes>>[number];
type Search = { near: Position; minM?: number; maxM?: number };

export async function readRoute(db: Db, viewerId: string, id: string): Promise<Route> {
  const rows = await selectVisibleRoutes(db, viewerId).where("id", "=", id).execute();
  const [route] = await showRoutes(db, viewerId, rows);
  if (!route) throw notFound("route");
  return route;
}

export async function listOwnRoutes(db: Db, userId: string, cursor?: string): Promise<Page<Route>> {
  const own = selectVisibleRoutes(db, userId).where("authorId", "=", userId);
  const page = await newestFirstPage(own, { time: "route.createdAtMs", id: "route.id" }, cursor);
  return { ...page, items: await showRoutes(db, userId, page.items) };
}

export async function listNearbyRoutes(
  db: Db,
  viewerId: string,
  { near, minM = 0, maxM = MAX_ROUTE_M }: Search,
): Promise<NearbyRoute[]> {
  const { west, south, east, north } = boundsAround(near, SEARCH_RADIUS_M);
  const nearestIds = selectVisibleRoutes(db, viewerId)
    .clearSelect()
    .select("id")
    .where((route) => route.between("lat", south, north))
    .where((route) =>
      west <= east
        ? route.between("lon", west, east)
        : route("lon", ">=", west).or("lon", "<=", east),
    )
    .where((route) => route.between("distanceM", minM, maxM))
    .orderBy(roughDistanceTo(near))
    .limit(NEARBY_COUNT);
  // The ids come first, so that only these routes have their ratings summed.
  const rows = await selectVisibleRoutes(db, viewerId)
    .where("id", "in", nearestIds)
    .orderBy(roughDistanceTo(near))
    .execute();
  return (await showRoutes(db, viewerId, rows))
    .map((route) => ({
      ...route,
      awayM: Math.round(distanceToLinesM(near, decodeSketch(route.sketch))),
    }))
    .sort((a, b) => a.awayM - b.awayM);
}

/** North plus east in degrees of latitude, the short way round: enough to pick the nearest rows. */
function roughDistanceTo({ lat, lon }: Position) {
  const eastScale = metresPerDegreeEast(lat) / METRES_PER_DEGREE;
  return sql`abs(lat - ${lat}) + (180 - abs(180 - abs(lon - ${lon}))) * ${eastScale}`;
}

function selectVisibleRoutes(db: Db, viewerId: string) {
  return db
    .selectFrom("route")
    .select(["id", "authorId", "name", "isPublic", "sketch", "distanceM", "ascentM"])
    .select((route) => {
      const ratings = route.selectFrom("routeRating").whereRef("routeId", "=", "route.id");
      return [
        ratings.select(({ fn }) => fn.avg<number>("stars").as("average")).as("ratingAvg"),
        ratings.select(({ fn }) => fn.countAll<number>().as("count")).as("ratingCount"),
        ratings.select("stars").where("userId", "=", viewerId).as("myStars"),
      ];
    })
    .where((route) => route("isPublic", "=", 1).or("authorId", "=", viewerId))
    .where(isRouteWelcomeTo(viewerId));
}

/** Public routes are clipped again on each read, since zones also apply to what came before them. */
async function showRoutes(db: Db, viewerId: string, rows: RouteRow[]): Promise<Route[]> {
  if (rows.length === 0) return [];
  const athleteIds = rows.map(({ authorId }) => authorId);
  const appearanceOf = await readAppearances(db, { viewerId, athleteIds, place: "game" });
  const zones = await db
    .selectFrom("zone")
    .selectAll()
    .where("userId", "in", athleteIds)
    .where("isActive", "=", 1)
    .execute();
  const zonesByAuthor = groupBy(zones, (zone) => zone.userId);

  const routes = rows.map(({ authorId, ...row }): Route => {
    const course = {
      sketch: JSON.parse(row.sketch),
      distanceM: row.distanceM,
      ascentM: row.ascentM,
    };
    return {
      ...row,
      ...(row.isPublic ? clipCourse(course, zonesByAuthor.get(authorId) ?? []) : course),
      author: appearanceOf(authorId),
      isMine: authorId === viewerId,
      isPublic: row.isPublic === 1,
      ratingCount: row.ratingCount ?? 0,
    };
  });
  return routes.filter(({ sketch }) => sketch.length > 0);
}
