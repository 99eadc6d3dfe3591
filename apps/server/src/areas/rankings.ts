import { rankingHandlers } from "../features/rankings/handlers";
import { forgetEndedScores } from "../features/rankings/scores";
import type { Area } from "./area";

export const rankings = { handlers: rankingHandlers, jobs: [forgetEndedScores] } satisfies Area;
