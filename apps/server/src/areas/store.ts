import type { Area } from "./area";

export const store = { handlers: {} } satisfies Area;
