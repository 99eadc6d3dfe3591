import { SPORTS } from "@stomp/rules/activities/sport";
import * as z from "zod";
import { appearance, namedAthlete } from "../account/schemas";
import { id, instantMs, position } from "../common";

export const MAX_POINTS_PER_REQUEST = 500;
export const MAX_POINTS_PER_SHARE = 20_000;

const sport = z.enum(SPORTS);

/** Something that athletes take part in together, and that has a live map. */
export const gathering = z.object({ kind: z.enum(["event", "championship"]), id });
export type Gathering = z.infer<typeof gathering>;

export const namedGathering = gathering.extend({ name: z.string() });
export type NamedGathering = z.infer<typeof namedGathering>;

const audience = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("friends") }),
  gathering,
]);
export type Audience = z.infer<typeof audience>;

/** `id` is the activity's. `phoneNowMs` lets the server correct a wrong clock. */
export const newShare = z.object({ id, sport, audience, phoneNowMs: instantMs });
export type NewShare = z.infer<typeof newShare>;

const sentPoint = position.extend({ t: instantMs, isJoined: z.boolean().default(true) });

/** In order of time, beginning with the activity's start. Repeats are ignored. */
export const sentPoints = z.object({
  id,
  points: z.array(sentPoint).min(1).max(MAX_POINTS_PER_REQUEST),
});
export type SentPoints = z.infer<typeof sentPoints>;

/** `t` is on the server's clock. */
const timedPosition = position.extend({ t: z.int() });

/** `sequence` counts the points outside private cells, from 1. */
export const sharedPoint = timedPosition.extend({ sequence: z.int(), isJoined: z.boolean() });
export type SharedPoint = z.infer<typeof sharedPoint>;

export const liveRun = z.object({
  athlete: namedAthlete,
  sport,
  points: z.array(sharedPoint),
  nowMs: instantMs,
});
export type LiveRun = z.infer<typeof liveRun>;

const namedRunner = z.object({
  activityId: id,
  athlete: namedAthlete,
  sport,
  position: timedPosition,
});
export type NamedRunner = z.infer<typeof namedRunner>;

export const liveMap = z.object({
  runners: z.array(namedRunner),
  /** An anonymous entrant of a championship is a position and nothing else. */
  anonymous: z.array(position),
});
export type LiveMap = z.infer<typeof liveMap>;

export const watchers = z.object({ count: z.int(), athletes: z.array(appearance) });
export type Watchers = z.infer<typeof watchers>;
