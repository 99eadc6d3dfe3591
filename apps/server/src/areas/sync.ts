import { recordsChannel } from "@stomp/contract/sync/channels";
import { ownChannel } from "../realtime/channelAccess";
import { syncHandlers } from "../records/handlers";
import type { Area } from "./area";

export const sync = {
  handlers: syncHandlers,
  channels: [ownChannel(recordsChannel)],
} satisfies Area;
