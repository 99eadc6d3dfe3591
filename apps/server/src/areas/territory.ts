import { territoryHandlers } from "../features/territory/handlers";
import { announceLosses, decayTerritory } from "../features/territory/losses";
import type { Area } from "./area";

export const territory = {
  handlers: territoryHandlers,
  jobs: [decayTerritory, announceLosses],
} satisfies Area;
