import type { Chat } from "@stomp/contract/messages/schemas";

export type MessagesRoutes = {
  Inbox: undefined;
  NewChat: undefined;
  Chat: Chat;
};
