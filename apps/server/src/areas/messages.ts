import { messagesChannel } from "@stomp/contract/messages/channels";
import { messagesHandlers } from "../features/messages/handlers";
import { ownChannel } from "../realtime/channelAccess";
import type { Area } from "./area";

export const messages = {
  handlers: messagesHandlers,
  channels: [ownChannel(messagesChannel)],
} satisfies Area;
