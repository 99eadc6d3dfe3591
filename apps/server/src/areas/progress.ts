import type { Area } from "./area";

export const progress = { handlers: {} } satisfies Area;
