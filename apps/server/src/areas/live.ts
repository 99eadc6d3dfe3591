import { liveChannels, liveHandlers } from "../features/live/handlers";
import { forgetExpiredShares } from "../features/live/shares";
import type { Area } from "./area";

export const live = {
  handlers: liveHandlers,
  channels: liveChannels,
  jobs: [forgetExpiredShares],
} satisfies Area;
