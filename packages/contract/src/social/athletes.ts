import { oc } from "@orpc/contract";
import * as z from "zod";
import { appearance, namedAthlete } from "../account/schemas";
import { byId, done, id, pageOf, pageQuery, text } from "../common";

export const MAX_QUERY_LENGTH = 40;
export const searchQuery = pageQuery.extend({ query: text(MAX_QUERY_LENGTH).default("") });

export const ATHLETE_LISTS = ["friends", "followers", "following"] as const;
export type AthleteList = (typeof ATHLETE_LISTS)[number];

const followState = z.enum(["none", "requested", "approved"]);

/** How an athlete stands to the viewer. */
const standing = z.object({
  friendship: z.enum(["none", "sent", "received", "friends"]),
  /** Whether the viewer follows the athlete. */
  following: followState,
  /** Whether the athlete follows the viewer. */
  followedBy: followState,
});
export type Standing = z.infer<typeof standing>;

const athleteProfile = z.object({
  athlete: namedAthlete,
  standing,
  /** Null for a private profile, until the viewer is a friend or an approved follower. */
  details: z
    .object({
      region: z.string().nullable(),
      level: z.int(),
      counts: z.record(z.enum(ATHLETE_LISTS), z.int()),
    })
    .nullable(),
});
export type AthleteProfile = z.infer<typeof athleteProfile>;

const tieRequest = z.object({
  kind: z.enum(["friendRequest", "followRequest"]),
  athlete: namedAthlete,
});
export type TieRequest = z.infer<typeof tieRequest>;

export const athleteEndpoints = {
  /** Without a query it suggests public profiles that the viewer has no tie to. */
  search: oc
    .route({ method: "GET", path: "/athletes" })
    .input(searchQuery)
    .output(pageOf(namedAthlete)),
  get: oc.route({ method: "GET", path: "/athletes/{id}" }).input(byId).output(athleteProfile),
  list: oc
    .route({ method: "GET", path: "/athletes/{id}/people" })
    .input(pageQuery.extend({ id, list: z.enum(ATHLETE_LISTS) }))
    .output(pageOf(namedAthlete)),
  listRequests: oc
    .route({ method: "GET", path: "/requests" })
    .input(pageQuery)
    .output(pageOf(tieRequest)),

  /** For a private profile it asks. */
  follow: oc.route({ method: "PUT", path: "/following/{id}" }).input(byId).output(done),
  unfollow: oc.route({ method: "DELETE", path: "/following/{id}" }).input(byId).output(done),
  approveFollower: oc.route({ method: "PUT", path: "/followers/{id}" }).input(byId).output(done),
  /** It also declines a request. */
  removeFollower: oc.route({ method: "DELETE", path: "/followers/{id}" }).input(byId).output(done),
  /** Asks, or accepts the other's request. */
  befriend: oc.route({ method: "PUT", path: "/friends/{id}" }).input(byId).output(done),
  /** It also withdraws or declines a request. */
  unfriend: oc.route({ method: "DELETE", path: "/friends/{id}" }).input(byId).output(done),
};

const block = z.object({ id, athlete: appearance });
export type Block = z.infer<typeof block>;

export const blockEndpoints = {
  list: oc.route({ method: "GET", path: "/blocks" }).input(pageQuery).output(pageOf(block)),
  /** Takes the athlete's id. */
  add: oc.route({ method: "PUT", path: "/athletes/{id}/block" }).input(byId).output(done),
  /** Takes the block's id, since its athlete may have become anonymous. */
  remove: oc.route({ method: "DELETE", path: "/blocks/{id}" }).input(byId).output(done),
};
