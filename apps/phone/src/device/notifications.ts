import type { Destination } from "../navigation/destination";
import type { Unsubscribe } from "./base";

export type AlertPermission = "granted" | "denied" | "undetermined";

/** What the system shows. One with the id of an earlier one replaces it. */
export type Alert = { id: string; title: string; body?: string; opens: Destination };

/** Once, or by the phone's clock every day or on one weekday, from 0 for Sunday to 6. */
export type ReminderTime = { atMs: number } | { hour: number; minute: number; weekday?: number };
export type Reminder = Alert & { when: ReminderTime };

export type AlertTap = Pick<Alert, "id" | "opens"> & { isReminder: boolean };

export interface Notifier {
  readPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  show(alert: Alert): Promise<void>;
  /**
   * Schedules these and cancels the group's other reminders. They fire with the app closed.
   * iOS keeps only the 64 soonest of all groups.
   */
  setReminders(group: string, reminders: Reminder[]): Promise<void>;
  /** The number on the app's icon. */
  setBadge(count: number): Promise<void>;
  /** Removes every reminder, every shown alert and the badge. */
  clear(): Promise<void>;
  /** The listener also hears the tap that started the app. */
  onTap(listener: (tap: AlertTap) => void): Unsubscribe;
}

export type NotificationsDevice = {
  notifier: Notifier;
  openSocket(url: string): WebSocket;
  /** The app's version and the phone's model and system, for bug reports. */
  buildDescription: string;
  /** Tells the crash reporter of an error that the app has survived. */
  reportError(error: unknown): void;
};
