import { syncHandlers } from "../records/handlers";
import type { Area } from "./area";

export const sync = { handlers: syncHandlers } satisfies Area;
