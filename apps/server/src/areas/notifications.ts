import type { Area } from "./area";

export const notifications = { handlers: {} } satisfies Area;
