import { oc } from "@orpc/contract";
import * as z from "zod";
import { byId, done, instantMs } from "../common";
import {
  gathering,
  liveMap,
  liveRun,
  MAX_POINTS_PER_SHARE,
  namedGathering,
  newShare,
  sentPoints,
  watchers,
} from "./schemas";

export const liveEndpoints = {
  /** Those that the athlete can share to now. */
  listGatherings: oc
    .route({ method: "GET", path: "/live/gatherings" })
    .output(z.object({ items: z.array(namedGathering) })),
  start: oc.route({ method: "PUT", path: "/live/runs/{id}" }).input(newShare).output(done),
  addPoints: oc
    .route({ method: "POST", path: "/live/runs/{id}/points" })
    .input(sentPoints)
    .output(z.object({ receivedUntilMs: instantMs })),
  stop: oc.route({ method: "DELETE", path: "/live/runs/{id}" }).input(byId).output(done),
  listWatchers: oc
    .route({ method: "GET", path: "/live/runs/{id}/watchers" })
    .input(byId)
    .output(watchers),

  /** Gives the track so far, and tells the runner that the caller is watching. */
  watch: oc
    .route({ method: "POST", path: "/live/runs/{id}/watchers" })
    .input(byId.extend({ afterSequence: z.int().min(0).max(MAX_POINTS_PER_SHARE).default(0) }))
    .output(liveRun),
  getFriendsMap: oc.route({ method: "GET", path: "/live/maps/friends" }).output(liveMap),
  getMap: oc
    .route({ method: "GET", path: "/live/maps/{kind}/{id}" })
    .input(gathering)
    .output(liveMap),
};
