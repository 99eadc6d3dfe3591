import { notificationsChannel } from "@stomp/contract/notifications/channels";
import type { Notification } from "@stomp/contract/notifications/endpoints";
import { createStore } from "zustand";
import { oneAtATime } from "../../data/oneAtATime";
import { perSession, type Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import { realtimeOf } from "../../realtime/realtime";

export const unreadCountOf = perSession(() => createStore(() => 0));

/**
 * Keeps the badges and the list up to date, and hands over what arrives while the app is open.
 * What came while it was closed only adds to the badges.
 */
export function followInbox(
  session: Session,
  onArrival: (arrived: Notification[]) => void,
): Unsubscribe {
  const { api, device, queries, queryClient, userId } = session;
  const inTurn = oneAtATime();
  let known: Notification[] | null = null;
  let isWaiting = false;
  let isStopped = false;

  async function fetchLatest(): Promise<void> {
    isWaiting = false;
    const { items, unreadCount } = await api.notifications.list({});
    if (isStopped) return;
    if (known) onArrival(arrivedSince(known, items));
    known = items;
    unreadCountOf(session).setState(unreadCount);
    void queryClient.invalidateQueries({ queryKey: queries.notifications.key() });
    await device.notifier.setBadge(unreadCount);
  }

  function refresh(): void {
    if (isWaiting) return;
    isWaiting = true;
    // After a failure, the next event or poll fetches the same page.
    inTurn(fetchLatest).catch(() => {});
  }

  const subscriptions = [
    device.foreground.subscribe(() => (known = null)),
    realtimeOf(session).subscribe(notificationsChannel, userId, {
      onEvent: refresh,
      catchUp: refresh,
    }),
  ];
  refresh();
  return () => {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** A group that has grown has arrived again. */
function arrivedSince(known: Notification[], latest: Notification[]): Notification[] {
  const knownCounts = new Map(known.map(({ id, count }) => [id, count]));
  return latest.filter(({ id, count, isRead }) => !isRead && knownCounts.get(id) !== count);
}
