import type { Area } from "./area";

export const professionals = { handlers: {} } satisfies Area;
