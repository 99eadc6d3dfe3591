import { NotificationAlerts } from "../../features/notifications/NotificationAlerts";
import {
  NotificationSettingsScreen,
  NotificationsMenuRow,
} from "../../features/notifications/NotificationSettingsScreen";
import {
  NotificationBell,
  NotificationsScreen,
} from "../../features/notifications/NotificationsScreen";
import { startRealtime } from "../../realtime/startRealtime";
import type { Area } from "./area";

export const notifications: Area = {
  start: startRealtime,
  signOut: ({ device }) => device.notifier.clear(),
  screens: { Notifications: NotificationsScreen, NotificationSettings: NotificationSettingsScreen },
  slots: {
    overlay: NotificationAlerts,
    homeHeader: NotificationBell,
    menuAccount: NotificationsMenuRow,
  },
};
