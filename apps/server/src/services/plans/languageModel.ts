import type { AiCard, AiWording } from "@stomp/contract/plans/aiInsights";
import type { TrainingTotals } from "@stomp/rules/plans/recentRunning";

/** All that a model is ever told. It holds no text that a person typed, no date and no place. */
export type TrainingBrief = AiWording & {
  /** Seven days each, the oldest first. */
  weeks: TrainingTotals[];
  race: { distanceM: number; daysAway: number } | null;
};

export interface LanguageModel {
  /** Rejects an answer that does not fit the contract's `aiCards`. */
  writeInsights(brief: TrainingBrief): Promise<AiCard[]>;
}
