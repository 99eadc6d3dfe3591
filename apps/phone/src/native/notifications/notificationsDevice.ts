import type { NotificationsDevice } from "../../device/notifications";

export function createNotificationsDevice(): NotificationsDevice {
  return {};
}
