import { oc } from "@orpc/contract";
import * as z from "zod";
import { byId, done, id, pageOf, pageQuery, timeZone } from "../common";
import { editStamp } from "../sync/editStamp";
import { activity, activityDetails, sharedActivity } from "./schemas";

const encodedTrack = z.string().describe("Base64 of the bytes described in docs/track-format.md");

export const activitiesEndpoints = {
  /** Sent again with the same id, it changes at most the details. */
  save: oc
    .route({ method: "POST", path: "/activities" })
    .input(
      activityDetails.extend({
        id,
        source: activity.shape.source.default("gps"),
        timeZone: timeZone.default("UTC"),
        track: encodedTrack,
        stamp: editStamp.optional(),
      }),
    )
    .output(activity),
  edit: oc
    .route({ method: "PUT", path: "/activities/{id}" })
    .input(activityDetails.extend({ id, stamp: editStamp.optional() }))
    .output(activity),
  delete: oc.route({ method: "DELETE", path: "/activities/{id}" }).input(byId).output(done),
  list: oc.route({ method: "GET", path: "/activities" }).input(pageQuery).output(pageOf(activity)),
  get: oc.route({ method: "GET", path: "/activities/{id}" }).input(byId).output(activity),
  /** Publishes nothing. It gives an old import its private zones, and says what others may see. */
  share: oc
    .route({ method: "POST", path: "/activities/{id}/share" })
    .input(byId)
    .output(sharedActivity),
  getTrack: oc
    .route({ method: "GET", path: "/activities/{id}/track" })
    .input(byId)
    .output(z.object({ track: encodedTrack })),
};
