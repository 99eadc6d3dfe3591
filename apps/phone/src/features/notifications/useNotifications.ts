import type { Notification } from "@stomp/contract/notifications/endpoints";
import { useMutation } from "@tanstack/react-query";
import { use } from "react";
import { useStore } from "zustand";
import { useSession } from "../../data/hooks";
import type { Alert } from "../../device/notifications";
import { useAthleteName } from "../../i18n/athleteName";
import { useWording } from "../../i18n/wording";
import {
  NotificationViewsContext,
  type NotificationView,
} from "../../navigation/notificationViews";
import { unreadCountOf } from "./inbox";

type Described = Alert & Pick<NotificationView, "icon" | "colour">;

export function useUnreadCount(): number {
  return useStore(unreadCountOf(useSession()));
}

/** Null for a notification that only a newer version of the app can read. */
export function useDescribeNotification(): (notification: Notification) => Described | null {
  const views = use(NotificationViewsContext);
  const { language, format } = useWording();
  const nameOf = useAthleteName();

  return ({ id, kind, params, count, actor }) => {
    const view = views.find((each) => each.kind.name === kind);
    const parsed = view?.kind.params.safeParse(params);
    if (!view || !parsed?.success) return null;

    const actorName = nameOf(actor ?? { kind: "anonymous", name: "Athlete" });
    const wording = view.describe(view.texts[language], {
      params: parsed.data,
      count,
      actorName,
      format,
    });
    return {
      ...wording,
      id,
      icon: view.icon,
      colour: view.colour,
      opens: view.opens(parsed.data, actor),
    };
  };
}

export function useMarkRead(): { markRead(id: string): void; markAllRead(upToMs: number): void } {
  const session = useSession();
  const api = session.queries.notifications;
  function onSuccess({ unreadCount }: { unreadCount: number }): Promise<void> {
    unreadCountOf(session).setState(unreadCount);
    return session.queryClient.invalidateQueries({ queryKey: api.key() });
  }
  // Opening a notification offline is no failure. It just stays unread.
  const one = useMutation(
    api.markRead.mutationOptions({ onSuccess, meta: { showsOwnError: true } }),
  );
  const all = useMutation(api.markAllRead.mutationOptions({ onSuccess }));
  return { markRead: (id) => one.mutate({ id }), markAllRead: (upToMs) => all.mutate({ upToMs }) };
}
