import type { Area } from "./area";

export const subscription = { handlers: {} } satisfies Area;
