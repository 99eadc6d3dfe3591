import type { Area } from "./area";

export const media = { handlers: {} } satisfies Area;
