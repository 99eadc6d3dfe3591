import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

export type RoutesTables = {
  /** `sketch` is a JSON list of encoded polylines, and `lat` and `lon` are their middle. */
  route: {
    id: string;
    authorId: string;
    activityId: string | null;
    name: string;
    isPublic: Flag;
    sketch: string;
    distanceM: number;
    ascentM: number;
    lat: number;
    lon: number;
    createdAtMs: number;
  };
  routeRating: { routeId: string; userId: string; stars: number };
};

export const routesExports: ExportRules<RoutesTables> = {
  route: { ownedBy: ["authorId"] },
  routeRating: { ownedBy: ["userId"] },
};
