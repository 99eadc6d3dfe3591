import * as z from "zod";
import { id } from "../common";
import { defineNotification } from "../notifications/kind";

export const followNotice = defineNotification(
  "follow",
  z.object({ step: z.enum(["requested", "followed", "approved"]) }),
);
export const friendNotice = defineNotification(
  "friend",
  z.object({ step: z.enum(["requested", "accepted"]) }),
);
export const cheerNotice = defineNotification("cheer", z.object({ postId: id }));
export const commentNotice = defineNotification("comment", z.object({ postId: id }));
export const invitationNotice = defineNotification(
  "groupInvitation",
  z.object({ groupId: id, name: z.string() }),
);
export const eventNotice = defineNotification(
  "eventChange",
  z.object({ eventId: id, title: z.string(), isCancelled: z.boolean() }),
);
export const tagNotice = defineNotification("partnerTag", z.object({}));
export const reportNotice = defineNotification("abuseReport", z.object({}));
