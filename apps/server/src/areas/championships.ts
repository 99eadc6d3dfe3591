import { athleteHandlers, organiserHandlers } from "../features/championships/handlers";
import { advanceChampionships, scoreTerritories } from "../features/championships/jobs";
import { proofPhotos } from "../features/championships/proofPhotos";
import { teamHandlers } from "../features/teams/handlers";
import { reviewHandlers } from "../workflows/championships/reviewHandlers";
import type { Area } from "./area";

export const championships = {
  handlers: {
    ...athleteHandlers,
    organiser: organiserHandlers,
    reviews: reviewHandlers,
    teams: teamHandlers,
  },
  jobs: [advanceChampionships, scoreTerritories],
  mediaUses: [proofPhotos],
} satisfies Area;
