import { oc } from "@orpc/contract";
import { CONQUEST_RANGE_M } from "@stomp/rules/routes/conquest";
import * as z from "zod";
import { byId, done, id, numberIn, pageOf, pageQuery, position } from "../common";
import { placeEndpoints, queryPosition } from "./places";
import { conquest, nearbyRoute, route, routeDetails, stars } from "./schemas";

export const routesEndpoints = {
  ...placeEndpoints,
  /** An activity has at most one route. Publishing it again brings that one up to date. */
  publish: oc
    .route({ method: "POST", path: "/routes" })
    .input(routeDetails.extend({ activityId: id }))
    .output(route),
  /** The 30 nearest, within about 25 km. */
  listNearby: oc
    .route({ method: "GET", path: "/routes" })
    .input(queryPosition)
    .output(z.object({ items: z.array(nearbyRoute) })),
  listOwn: oc.route({ method: "GET", path: "/me/routes" }).input(pageQuery).output(pageOf(route)),
  get: oc.route({ method: "GET", path: "/routes/{id}" }).input(byId).output(route),
  delete: oc.route({ method: "DELETE", path: "/routes/{id}" }).input(byId).output(done),
  /** Each athlete has one rating of a route. A new one replaces it. */
  rate: oc
    .route({ method: "PUT", path: "/routes/{id}/rating" })
    .input(byId.extend({ stars }))
    .output(route),
  planConquest: oc
    .route({ method: "POST", path: "/me/conquests" })
    .input(
      z.object({
        near: position,
        distanceM: numberIn(CONQUEST_RANGE_M),
      }),
    )
    .output(z.object({ items: z.array(conquest) })),
};
