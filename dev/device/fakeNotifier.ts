import type {
  Alert,
  AlertPermission,
  AlertTap,
  Reminder,
} from "@stomp/phone/src/device/notifications";
import { createStore } from "zustand";

type NotifierState = {
  permission: AlertPermission;
  shown: Alert[];
  remindersByGroup: Record<string, Reminder[]>;
  badgeCount: number;
};

/** Grants the permission when asked, unless it has been set to "denied". */
export function createFakeNotifier() {
  const state = createStore<NotifierState>(() => ({
    permission: "undetermined",
    shown: [],
    remindersByGroup: {},
    badgeCount: 0,
  }));
  const tapListeners = new Set<(tap: AlertTap) => void>();
  const unheardTaps: AlertTap[] = [];
  const shownExcept = ({ id }: Alert) => state.getState().shown.filter((alert) => alert.id !== id);

  return {
    state,
    readPermission: async () => state.getState().permission,
    async requestPermission() {
      if (state.getState().permission === "undetermined") state.setState({ permission: "granted" });
      return state.getState().permission;
    },
    async show(alert: Alert) {
      if (state.getState().permission === "granted")
        state.setState({ shown: [...shownExcept(alert), alert] });
    },
    async setReminders(group: string, reminders: Reminder[]) {
      state.setState({
        remindersByGroup: { ...state.getState().remindersByGroup, [group]: reminders },
      });
    },
    setBadge: async (badgeCount: number) => state.setState({ badgeCount }),
    clear: async () => state.setState({ shown: [], remindersByGroup: {}, badgeCount: 0 }),
    onTap(listener: (tap: AlertTap) => void) {
      tapListeners.add(listener);
      for (const tap of unheardTaps.splice(0)) listener(tap);
      return () => void tapListeners.delete(listener);
    },

    listReminders: () => Object.values(state.getState().remindersByGroup).flat(),
    tap(alert: Alert | Reminder) {
      state.setState({ shown: shownExcept(alert) });
      const tap = { ...alert, isReminder: "when" in alert };
      if (tapListeners.size === 0) unheardTaps.push(tap);
      for (const listener of tapListeners) listener(tap);
    },
  };
}
