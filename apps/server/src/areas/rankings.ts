import type { Area } from "./area";

export const rankings = { handlers: {} } satisfies Area;
