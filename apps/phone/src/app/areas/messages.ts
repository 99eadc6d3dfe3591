import { followChats } from "../../features/messages/chatCache";
import { ChatScreen } from "../../features/messages/ChatScreen";
import { InboxScreen, NewChatScreen } from "../../features/messages/InboxScreen";
import { messageViews } from "../../features/messages/notifications";
import {
  AllowedSendersCard,
  AthleteChatButton,
  GroupChatButton,
  InboxButton,
} from "../../features/messages/slotParts";
import {
  MESSAGE,
  messageMigrations,
  sendQueuedMessage,
} from "../../features/messages/unsentMessages";
import type { Area } from "./area";

export const messages: Area = {
  migrations: messageMigrations,
  senders: { [MESSAGE]: sendQueuedMessage },
  start: followChats,
  screens: { Inbox: InboxScreen, NewChat: NewChatScreen, Chat: ChatScreen },
  slots: {
    privacy: AllowedSendersCard,
    socialHeader: InboxButton,
    athleteActions: AthleteChatButton,
    groupActions: GroupChatButton,
  },
  notifications: messageViews,
};
