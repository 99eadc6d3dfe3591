import type { Area } from "./area";

export const social = { handlers: {} } satisfies Area;
