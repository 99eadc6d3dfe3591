import { oc } from "@orpc/contract";
import { RANKING_PERIODS } from "@stomp/rules/rankings/periods";
import * as z from "zod";
import { appearance } from "../account/schemas";
import { queryNumber } from "../common";

const rankingFilter = z.object({
  scope: z.enum(["global", "region"]).default("global"),
  period: z.enum(RANKING_PERIODS).default("week"),
  tier: queryNumber(0, 1000).int().optional().describe("The caller's own unless given"),
});
export type RankingFilter = z.infer<typeof rankingFilter>;

const rankingRow = z.object({
  place: z.int(),
  xp: z.int(),
  athlete: appearance,
  isMe: z.boolean(),
});
export type RankingRow = z.infer<typeof rankingRow>;

/** Where the caller stands in their own tier, whichever tier is listed. */
const ownStanding = z.object({
  tier: z.int(),
  xp: z.int(),
  place: z.int().nullable().describe("Null until an activity counts in the period"),
  athleteCount: z.int(),
  next: rankingRow.nullable().describe("The nearest athlete ahead"),
});
export type OwnStanding = z.infer<typeof ownStanding>;

const ranking = z.object({ items: z.array(rankingRow).describe("The top 50"), me: ownStanding });
export type Ranking = z.infer<typeof ranking>;

export const rankingsEndpoints = {
  list: oc.route({ method: "GET", path: "/rankings" }).input(rankingFilter).output(ranking),
};
