import type { Area } from "./area";

export const championships = { handlers: {} } satisfies Area;
