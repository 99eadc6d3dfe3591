import type { ExportRules } from "../exportRule";

export type PlansTables = {
  /** A row for each athlete who has agreed, with the last question and answer as JSON. */
  aiInsight: { userId: string; agreedAtMs: number; brief: string | null; cards: string | null };
};

export const plansExports: ExportRules<PlansTables> = { aiInsight: { ownedBy: ["userId"] } };
