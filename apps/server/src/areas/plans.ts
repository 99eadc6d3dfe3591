import type { Area } from "./area";

export const plans = { handlers: {} } satisfies Area;
