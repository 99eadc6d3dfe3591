import { oc } from "@orpc/contract";
import * as z from "zod";
import { byId, done, pageOf, pageQuery } from "../common";
import { chat, chatDetails, chatSummary, message, newMessage } from "./schemas";

export const messagesEndpoints = {
  listChats: oc
    .route({ method: "GET", path: "/chats" })
    .input(pageQuery)
    .output(pageOf(chatSummary)),
  countUnread: oc
    .route({ method: "GET", path: "/chats/unread" })
    .output(z.object({ count: z.int() })),
  getChat: oc.route({ method: "GET", path: "/chats/{kind}/{id}" }).input(chat).output(chatDetails),
  /** Newest first. */
  list: oc
    .route({ method: "GET", path: "/chats/{kind}/{id}/messages" })
    .input(chat.extend(pageQuery.shape))
    .output(pageOf(message)),
  send: oc
    .route({ method: "POST", path: "/chats/{kind}/{id}/messages" })
    .input(newMessage)
    .output(message),
  /** Up to and including the message with this sequence. */
  markRead: oc
    .route({ method: "POST", path: "/chats/{kind}/{id}/read" })
    .input(chat.extend({ sequence: message.shape.sequence }))
    .output(done),
  remove: oc.route({ method: "DELETE", path: "/messages/{id}" }).input(byId).output(done),
};
