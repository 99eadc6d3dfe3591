import * as z from "zod";
import { id } from "../common";
import { defineNotification } from "../notifications/kind";

export const messageReceived = defineNotification("messageReceived", z.object({}));

export const groupMessageReceived = defineNotification(
  "groupMessageReceived",
  z.object({ groupId: id, groupName: z.string() }),
);
