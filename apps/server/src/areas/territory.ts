import { territoryHandlers } from "../features/territory/handlers";
import { decayTerritory } from "../features/territory/standings";
import type { Area } from "./area";

export const territory = { handlers: territoryHandlers, jobs: [decayTerritory] } satisfies Area;
