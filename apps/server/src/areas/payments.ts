import type { Area } from "./area";

export const payments = { handlers: {} } satisfies Area;
