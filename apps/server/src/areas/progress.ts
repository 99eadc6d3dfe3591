import { progressHandlers } from "../features/progress/handlers";
import type { Area } from "./area";

export const progress = { handlers: progressHandlers } satisfies Area;
