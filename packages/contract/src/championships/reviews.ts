import { oc } from "@orpc/contract";
import * as z from "zod";
import { appearance } from "../account/schemas";
import { byId, done, id, instantMs, pageOf, pageQuery, position, text } from "../common";
import { activityLine, flagReasons, reviewStatus, submission } from "./schemas";

export const DECISIONS = ["valid", "rejected"] as const;
export type Decision = (typeof DECISIONS)[number];

/** An athlete's plea, or a moderator's note. */
export const statement = z.object({ text: text(1000).min(1) });

const queuedReview = z.object({
  id,
  athlete: appearance,
  /** Null for an activity that its athlete asked to have reviewed. */
  championshipName: z.string().nullable(),
  reasons: flagReasons,
  isAppeal: z.boolean(),
  openedAtMs: instantMs,
});
export type QueuedReview = z.infer<typeof queuedReview>;

const reviewCase = queuedReview.extend({
  plea: z.string().nullable(),
  /** The note of the decision that is appealed against. */
  earlierNote: z.string().nullable(),
  /** Those with reasons first. */
  activities: z.array(activityLine.extend({ reasons: flagReasons })),
  submissions: z.array(submission),
});
export type ReviewCase = z.infer<typeof reviewCase>;

/** An original recording, private cells included. */
const recording = z.object({
  sketch: z.array(z.string()),
  /** An even sample, where there are many. */
  excluded: z.array(position),
  excludedCount: z.int(),
  pointCount: z.int(),
  distanceM: z.number(),
  avgCadence: z.int().nullable(),
  speeds: z.array(z.object({ movingS: z.number(), speedMps: z.number() })),
});
export type Recording = z.infer<typeof recording>;

export const reviewEndpoints = {
  getForActivity: oc
    .route({ method: "GET", path: "/activities/{id}/review" })
    .input(byId)
    .output(reviewStatus),
  /** Asks about a flagged activity, or appeals against its rejection. */
  requestForActivity: oc
    .route({ method: "POST", path: "/activities/{id}/review" })
    .input(statement.extend({ id }))
    .output(done),
  /** What awaits a decision, but for the caller's own. */
  list: oc
    .route({ method: "GET", path: "/organiser/reviews" })
    .input(pageQuery.extend({ championshipId: id.optional() }))
    .output(pageOf(queuedReview)),
  /** A championship's entries that await a decision, the caller's own included. */
  countFlags: oc
    .route({ method: "GET", path: "/organiser/championships/{id}/flags" })
    .input(byId)
    .output(z.object({ count: z.int() })),
  /** Once uploads have ended, sends the photos of the prize places to the queue. */
  checkWinnersPhotos: oc
    .route({ method: "POST", path: "/organiser/championships/{id}/photo-check" })
    .input(byId)
    .output(done),
  get: oc.route({ method: "GET", path: "/organiser/reviews/{id}" }).input(byId).output(reviewCase),
  getRecording: oc
    .route({ method: "GET", path: "/organiser/reviews/{id}/activities/{activityId}" })
    .input(byId.extend({ activityId: id }))
    .output(recording),
  decide: oc
    .route({ method: "POST", path: "/organiser/reviews/{id}/decision" })
    .input(statement.extend({ id, decision: z.enum(DECISIONS) }))
    .output(done),
};
