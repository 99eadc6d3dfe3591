import type { Area } from "./area";

export const routes = { handlers: {} } satisfies Area;
