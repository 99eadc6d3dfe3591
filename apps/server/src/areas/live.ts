import type { Area } from "./area";

export const live = { handlers: {} } satisfies Area;
