import type { Area } from "./area";

export const support = { handlers: {} } satisfies Area;
