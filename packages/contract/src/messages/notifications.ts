import * as z from "zod";
import { id } from "../common";
import { defineNotification } from "../notifications/kind";

/** `chatId` is the sender's id, which the conversation has shown to the recipient already. */
export const messageReceived = defineNotification("messageReceived", z.object({ chatId: id }));

export const groupMessageReceived = defineNotification(
  "groupMessageReceived",
  z.object({ groupId: id, groupName: z.string() }),
);
