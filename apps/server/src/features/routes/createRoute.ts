import { randomUUID } from "node:crypto";
import { MAX_ROUTE_NAME_LENGTH } from "@stomp/contract/routes/schemas";
import { boundsOf, centreOf } from "@stomp/rules/geo";
import { courseOf, MAX_ROUTE_M, MIN_ROUTE_M, type CoursePoint } from "@stomp/rules/routes/course";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";

type NewRoute = { userId: string; name: string; lines: CoursePoint[][]; nowMs: number };
type CreatedRoute = { id: string; name: string; distanceM: number };

/** A route that only its author sees, such as one drawn in another app. It is kept whole. */
export function createPrivateRoute(db: Db, route: NewRoute): Promise<CreatedRoute> {
  const name = [...route.name].slice(0, MAX_ROUTE_NAME_LENGTH).join("");
  return storeRoute(db, { ...route, name }, null);
}

/** A route from an activity is public, so its lines must be clipped already. */
export async function storeRoute(
  db: Db,
  { userId, name, lines, nowMs }: NewRoute,
  activityId: string | null,
): Promise<CreatedRoute> {
  const { sketch, distanceM, ascentM } = courseOf(lines);
  if (distanceM < MIN_ROUTE_M)
    throw new ApiError(422, "ROUTE_TOO_SHORT", "A route needs at least 500 m.");
  if (distanceM > MAX_ROUTE_M)
    throw new ApiError(422, "ROUTE_TOO_LONG", "A route can be at most 300 km long.");

  const columns = {
    name,
    sketch: JSON.stringify(sketch),
    distanceM,
    ascentM,
    ...centreOf(boundsOf(lines.flat())!),
  };
  return db
    .insertInto("route")
    .values({
      id: randomUUID(),
      authorId: userId,
      activityId,
      isPublic: toFlag(activityId !== null),
      createdAtMs: nowMs,
      ...columns,
    })
    .onConflict((conflict) => conflict.column("activityId").doUpdateSet(columns))
    .returning(["id", "name", "distanceM"])
    .executeTakeFirstOrThrow();
}
