import type { Area } from "./area";

export const credits = { handlers: {} } satisfies Area;
