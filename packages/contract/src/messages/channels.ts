import * as z from "zod";
import { defineChannel } from "../realtime/channel";
import { chat, message } from "./schemas";

const chatEvent = z.discriminatedUnion("type", [
  z.object({ type: z.literal("sent"), chat, message }),
  /** "read" tells the athlete's own phones. */
  z.object({ type: z.enum(["removed", "read"]), chat }),
]);
export type ChatEvent = z.infer<typeof chatEvent>;

/** By the athlete's id. One channel carries all their conversations. */
export const messagesChannel = defineChannel("messages", chatEvent);
