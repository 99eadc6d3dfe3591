import * as z from "zod";
import { appearance, namedAthlete } from "../account/schemas";
import { id, instantMs, text } from "../common";

export const MAX_MESSAGE_LENGTH = 2000;

/** A conversation, named by the other athlete or by the group. */
export const chat = z.object({ kind: z.enum(["athlete", "group"]), id });
export type Chat = z.infer<typeof chat>;

export const messageText = text(MAX_MESSAGE_LENGTH).min(1);

/** The phone chooses `messageId`, so that sending again after a lost reply adds nothing. */
export const newMessage = chat.extend({ messageId: id, text: messageText });
export type NewMessage = z.infer<typeof newMessage>;

export const message = z.object({
  id,
  /** Its place in the conversation, from 1. */
  sequence: z.int32().min(1),
  sender: appearance,
  text: z.string(),
  sentAtMs: instantMs,
});
export type Message = z.infer<typeof message>;

/** `athlete` is null for a group. */
const chatHeading = z.object({ name: z.string(), athlete: namedAthlete.nullable() });

export const chatDetails = chatHeading.extend({
  maySend: z.boolean(),
  /** False where the caller's own setting keeps the other athlete from answering. */
  mayReceive: z.boolean(),
});
export type ChatDetails = z.infer<typeof chatDetails>;

export const chatSummary = chatHeading.extend({ chat, latest: message, unreadCount: z.int() });
export type ChatSummary = z.infer<typeof chatSummary>;
