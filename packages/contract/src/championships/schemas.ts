import { GPS_SPORTS, isGpsSport, SPORTS } from "@stomp/rules/activities/sport";
import {
  CHAMPIONSHIP_KINDS,
  CHAMPIONSHIP_STATES,
  ENTRY_STATES,
} from "@stomp/rules/championships/championship";
import { VERDICTS } from "@stomp/rules/championships/counting";
import { FLAG_REASONS } from "@stomp/rules/championships/fraud";
import { DEFAULT_COUNTED_MEMBERS } from "@stomp/rules/championships/scores";
import { MIN_CHARGE_CENTS } from "@stomp/rules/payments/payment";
import { DAY_MS } from "@stomp/rules/time";
import * as z from "zod";
import { appearance } from "../account/schemas";
import { BODY_RANGES } from "../activities/schemas";
import { day, id, instantMs, numberIn, text } from "../common";
import { WEIGHT_RANGE_KG } from "../health/schemas";
import { payment } from "../payments/endpoints";
import { MAX_TEAM_MEMBERS } from "./teams";

const MAX_DURATION_MS = 366 * DAY_MS;

export const CHAMPIONSHIP_SPORTS = [...GPS_SPORTS, "treadmill"] as const;
export const TERM_RANGES = {
  capacity: { min: 1, max: 5000 },
  feeCents: { min: MIN_CHARGE_CENTS, max: 1_000_000 },
  prizePlaces: { min: 1, max: 20 },
  countedMembers: { min: 1, max: MAX_TEAM_MEMBERS },
};

const terms = z.object({
  id,
  kind: z.enum(CHAMPIONSHIP_KINDS),
  name: text(60).min(1),
  sports: z.array(z.enum(CHAMPIONSHIP_SPORTS)).max(CHAMPIONSHIP_SPORTS.length),
  startAtMs: instantMs,
  endAtMs: instantMs,
  capacity: numberIn(TERM_RANGES.capacity).int(),
  /** Null for a free one. */
  feeCents: numberIn(TERM_RANGES.feeCents).int().nullable(),
  prize: text(200).min(1),
  prizePlaces: numberIn(TERM_RANGES.prizePlaces).int(),
  /** How many of a team's best members score. */
  countedMembers: numberIn(TERM_RANGES.countedMembers).int().default(DEFAULT_COUNTED_MEMBERS),
  needsPhoto: z.boolean(),
  rules: text(5000),
});

export const championshipDraft = terms
  .refine(
    ({ startAtMs, endAtMs }) => endAtMs > startAtMs && endAtMs - startAtMs <= MAX_DURATION_MS,
    {
      path: ["endAtMs"],
      error: "The end must come after the start, and within a year of it",
    },
  )
  .refine(({ kind, sports }) => kind === "weightLoss" || sports.length > 0, {
    path: ["sports"],
    error: "Choose a sport",
  })
  .refine(({ kind, sports }) => kind !== "territory" || sports.every(isGpsSport), {
    path: ["sports"],
    error: "A treadmill captures no cells",
  });
export type ChampionshipDraft = z.infer<typeof championshipDraft>;

export const championshipSummary = terms.omit({ rules: true }).extend({
  state: z.enum(CHAMPIONSHIP_STATES),
  currency: z.string(),
  /** With the places that are held for a payment. */
  entrantCount: z.int(),
  entryState: z.enum(ENTRY_STATES).nullable(),
});
export type ChampionshipSummary = z.infer<typeof championshipSummary>;

/** "paid" lists the caller's paid entries, and alone outlasts the subscription. */
export const championshipFilter = z.object({
  shelf: z.enum(["current", "mine", "past", "paid"]),
  kind: z.enum(CHAMPIONSHIP_KINDS).optional(),
});
export type ChampionshipFilter = z.infer<typeof championshipFilter>;

export const flagReasons = z.array(z.enum(FLAG_REASONS));

/** How the latest review of an entry or an activity stands, as its athlete is told. */
export const reviewStatus = z.object({
  isWaiting: z.boolean(),
  note: z.string().nullable(),
  canAppeal: z.boolean(),
});
export type ReviewStatus = z.infer<typeof reviewStatus>;

/** A result or, with a weight and the code that its photo must show, a weigh-in. */
export const submission = z.object({
  id,
  atMs: instantMs,
  photoId: id.nullable(),
  kg: z.number().nullable(),
  code: z.string().nullable(),
});
export type Submission = z.infer<typeof submission>;

const ownEntry = z.object({
  state: z.enum(ENTRY_STATES),
  score: z.number(),
  /** The team's, in a team championship. */
  place: z.int().nullable(),
  teamId: id.nullable(),
  reasons: flagReasons,
  review: reviewStatus,
  canSubmit: z.boolean(),
  submissions: z.array(submission),
  payment: payment.nullable(),
  prize: z.enum(["unclaimed", "claimed"]).nullable(),
});
export type OwnEntry = z.infer<typeof ownEntry>;

export const standing = z.object({
  place: z.int(),
  score: z.number(),
  isMine: z.boolean(),
  /** The id of a team that has since been dissolved is null. */
  competitor: z.union([
    appearance,
    z.object({ kind: z.literal("team"), id: id.nullable(), name: z.string() }),
  ]),
});
export type Standing = z.infer<typeof standing>;

export const announcement = z.object({ text: text(1000).min(1) });

export const championshipDetail = championshipSummary.extend({
  rules: z.string(),
  canManage: z.boolean(),
  canEdit: z.boolean(),
  entry: ownEntry.nullable(),
  leaders: z.array(standing),
  /** For entrants and the organiser, the latest first. */
  announcements: z.array(announcement.extend({ id, atMs: instantMs })),
});
export type ChampionshipDetail = z.infer<typeof championshipDetail>;

/** Asked of whoever enters a weight-loss championship. Only the height is kept. */
export const eligibility = z.object({
  birthDay: day,
  heightCm: numberIn(BODY_RANGES.heightCm),
  kg: numberIn(WEIGHT_RANGE_KG),
});
export type Eligibility = z.infer<typeof eligibility>;

export const result = z.object({ photoId: id.nullable() });
export const weighIn = result.extend({ kg: numberIn(WEIGHT_RANGE_KG) });
export const proofCode = z.object({ code: z.string().max(8), expiresAtMs: instantMs });
export type ProofCode = z.infer<typeof proofCode>;

export const activityLine = z.object({
  id,
  sport: z.enum(SPORTS),
  startAtMs: instantMs,
  distanceM: z.number(),
});
export const judgedActivity = activityLine.extend({ verdict: z.enum(VERDICTS) });
export type JudgedActivity = z.infer<typeof judgedActivity>;

export const teamResult = z.object({
  name: z.string(),
  championshipName: z.string(),
  place: z.int(),
  score: z.number(),
  countedMembers: z.int(),
  /** The best first. */
  members: z.array(standing),
});
export type TeamResult = z.infer<typeof teamResult>;

/** How the organiser can get the prize to its winner. */
export const prizeClaim = z.object({ text: text(500).min(1) });
export const receivedClaim = prizeClaim.extend({ id, place: z.int(), athlete: appearance });
export type ReceivedClaim = z.infer<typeof receivedClaim>;
