import { accountHandlers } from "../features/account/handlers";
import type { Area } from "./area";

export const account = { handlers: accountHandlers } satisfies Area;
