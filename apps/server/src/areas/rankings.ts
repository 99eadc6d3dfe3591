import { rankingHandlers } from "../features/rankings/handlers";
import { markRankings } from "../features/rankings/rankMarks";
import { forgetEndedScores } from "../features/rankings/scores";
import type { Area } from "./area";

export const rankings = {
  handlers: rankingHandlers,
  jobs: [forgetEndedScores, markRankings],
} satisfies Area;
