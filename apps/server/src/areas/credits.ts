import { creditsHandlers } from "../features/credits/handlers";
import type { Area } from "./area";

export const credits = { handlers: creditsHandlers } satisfies Area;
