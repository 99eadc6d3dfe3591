import * as Notifications from "expo-notifications";
import { oneAtATime } from "../../data/oneAtATime";
import type {
  Alert,
  AlertPermission,
  AlertTap,
  Notifier,
  Reminder,
  ReminderTime,
} from "../../device/notifications";

const CHANNEL_ID = "alerts";
/** iOS refuses a time that has passed, and the library first rounds it down to a second. */
const MIN_LEAD_MS = 2000;
const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

export function createNotifier(): Notifier {
  const inTurn = oneAtATime();
  // Without a handler, nothing is shown while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android asks for the permission only once a channel exists. On iOS this does nothing.
  void inTurn(() =>
    Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Stomp",
      importance: Notifications.AndroidImportance.HIGH,
    }),
  );

  return {
    readPermission: () => Notifications.getPermissionsAsync().then(permissionOf),
    requestPermission: () =>
      inTurn(() => Notifications.requestPermissionsAsync().then(permissionOf)),
    async show(alert) {
      const content = contentOf(alert, { isReminder: false });
      await Notifications.scheduleNotificationAsync({
        identifier: alert.id,
        content,
        trigger: { channelId: CHANNEL_ID },
      });
    },
    setReminders: (group, reminders) => inTurn(() => setReminders(group, reminders)),
    async setBadge(count) {
      await Notifications.setBadgeCountAsync(count);
    },
    clear: () => inTurn(clear),
    onTap,
  };
}

function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  // Android can hold the permission while alerts are switched off, and then asking does nothing.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function setReminders(group: string, reminders: Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(`${group}:`))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const reminder of reminders) {
    if ("atMs" in reminder.when && reminder.when.atMs < Date.now() + MIN_LEAD_MS) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: `${group}:${reminder.id}`,
      content: contentOf(reminder, { isReminder: true }),
      trigger: triggerOf(reminder.when),
    });
  }
}

function contentOf(
  { id, title, body, opens }: Alert,
  { isReminder }: Pick<AlertTap, "isReminder">,
) {
  const data: AlertTap = { id, opens, isReminder };
  return { title, body, data, sound: true };
}

function triggerOf(when: ReminderTime): Notifications.NotificationTriggerInput {
  if ("atMs" in when) return { type: DATE, date: when.atMs, channelId: CHANNEL_ID };
  const time = { hour: when.hour, minute: when.minute, channelId: CHANNEL_ID };
  // Expo counts weekdays from 1 for Sunday.
  return when.weekday === undefined
    ? { type: DAILY, ...time }
    : { type: WEEKLY, weekday: when.weekday + 1, ...time };
}

async function clear(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.setBadgeCountAsync(0);
}

function onTap(listener: (tap: AlertTap) => void) {
  function deliver(response: Notifications.NotificationResponse | null): void {
    const data = response?.notification.request.content.data;
    if (!data?.opens) return;
    Notifications.clearLastNotificationResponse();
    listener(data as AlertTap);
  }
  deliver(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  return () => subscription.remove();
}
