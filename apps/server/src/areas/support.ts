import { supportHandlers } from "../features/support/handlers";
import { ticketScreenshots } from "../features/support/tickets";
import type { Area } from "./area";

export const support = { handlers: supportHandlers, mediaUses: [ticketScreenshots] } satisfies Area;
