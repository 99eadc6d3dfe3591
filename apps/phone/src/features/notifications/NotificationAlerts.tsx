import type { Notification } from "@stomp/contract/notifications/endpoints";
import { quietHoursPreference } from "@stomp/contract/notifications/preferences";
import { isQuietAt } from "@stomp/rules/notifications/quietHours";
import { wallClockAt } from "@stomp/rules/wallClock";
import { useEffect, useEffectEvent } from "react";
import { useSession } from "../../data/hooks";
import type { AlertTap } from "../../device/notifications";
import { useFormat } from "../../i18n/wording";
import { useIsOnScreen, useOpenDestination } from "../../navigation/destination";
import { followInbox } from "./inbox";
import { useDescribeNotification, useMarkRead } from "./useNotifications";

/** Of a burst, the rest only add to the badges. */
const MAX_ALERTS_AT_ONCE = 3;

/** Hands new notifications to the system, and opens the screen of any alert or reminder that is tapped. */
export function NotificationAlerts() {
  const session = useSession();
  const { notifier, clock } = session.device;
  const { timeZone } = useFormat();
  const describe = useDescribeNotification();
  const open = useOpenDestination();
  const isOnScreen = useIsOnScreen();
  const { markRead } = useMarkRead();

  const announce = useEffectEvent((arrived: Notification[]) => {
    const { minuteOfDay } = wallClockAt(clock.nowMs(), timeZone);
    if (isQuietAt(session.preferences.get(quietHoursPreference), minuteOfDay)) return;
    const alerts = arrived
      .flatMap((notification) => describe(notification) ?? [])
      .filter(({ opens }) => !isOnScreen(opens));
    // Where the system refuses an alert, the list still has it.
    void Promise.allSettled(alerts.slice(0, MAX_ALERTS_AT_ONCE).map(notifier.show));
  });

  const followTap = useEffectEvent(({ id, opens, isReminder }: AlertTap) => {
    if (!isReminder) markRead(id);
    open(opens);
  });

  useEffect(() => followInbox(session, announce), [session]);
  useEffect(() => notifier.onTap(followTap), [notifier]);
  return null;
}
