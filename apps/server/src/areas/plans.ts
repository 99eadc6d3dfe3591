import { planHandlers } from "../features/plans/handlers";
import type { Area } from "./area";

export const plans = { handlers: planHandlers } satisfies Area;
