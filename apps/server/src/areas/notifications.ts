import { notificationsChannel } from "@stomp/contract/notifications/channels";
import { notificationsHandlers } from "../features/notifications/handlers";
import { forgetOldNotifications } from "../features/notifications/jobs";
import { ownChannel } from "../realtime/channelAccess";
import type { Area } from "./area";

export const notifications = {
  handlers: notificationsHandlers,
  channels: [ownChannel(notificationsChannel)],
  jobs: [forgetOldNotifications],
} satisfies Area;
