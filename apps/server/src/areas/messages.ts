import type { Area } from "./area";

export const messages = { handlers: {} } satisfies Area;
