import type { Notification } from "@stomp/contract/notifications/endpoints";
import { dayInZone } from "@stomp/rules/time";
import { useInfiniteQuery } from "@tanstack/react-query";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import Settings from "lucide-react-native/icons/settings";
import { View } from "react-native";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useFormat, useTexts } from "../../i18n/wording";
import { useOpenDestination } from "../../navigation/destination";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { IconButton } from "../../ui/Button";
import { IconDisc } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { useToday } from "../../ui/useNow";
import { AlertPermissionBanner } from "./AlertPermissionBanner";
import { notificationTexts } from "./texts";
import { useDescribeNotification, useMarkRead, useUnreadCount } from "./useNotifications";

export function NotificationBell() {
  const t = useTexts(notificationTexts);
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  const label = count > 0 ? t("bell", { count }) : t("title");
  return (
    <IconButton
      icon={Bell}
      label={label}
      count={count}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}

export function NotificationsScreen({ navigation }: ScreenProps<"Notifications">) {
  const t = useTexts(notificationTexts);
  const list = useInfiniteQuery(
    useApi().notifications.list.infiniteOptions({ ...BY_CURSOR, input: (cursor) => ({ cursor }) }),
  );
  const firstPage = list.data?.pages[0];
  const newest = firstPage?.items[0];
  return (
    <Screen
      title={t("title")}
      layout="fixed"
      actions={
        <IconButton
          icon={Settings}
          label={t("settings")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      }
    >
      <PagedList
        query={list}
        header={
          <>
            <AlertPermissionBanner hidesOnceDenied />
            {newest && firstPage.unreadCount > 0 && (
              <UnreadHeader count={firstPage.unreadCount} newestAtMs={newest.atMs} />
            )}
          </>
        }
        keyOf={({ id }) => id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={{ icon: Bell, title: t("emptyTitle"), body: t("emptyBody") }}
      />
    </Screen>
  );
}

function UnreadHeader({ count, newestAtMs }: { count: number; newestAtMs: number }) {
  const t = useTexts(notificationTexts);
  const { markAllRead } = useMarkRead();
  return (
    <Row justify="space-between" gap={0} wraps>
      <Text variant="heading">{t("unreadCount", { count })}</Text>
      <Pill icon={CheckCheck} label={t("markAllRead")} onPress={() => markAllRead(newestAtMs)} />
    </Row>
  );
}

function NotificationRow({ notification }: { notification: Notification }) {
  const described = useDescribeNotification()(notification);
  const open = useOpenDestination();
  const { markRead } = useMarkRead();
  if (!described) return null;

  const { icon, colour = "accent", title, body, opens } = described;
  return (
    <ListRow
      leading={<IconDisc icon={icon} colour={notification.isRead ? "muted" : colour} />}
      title={title}
      detail={body}
      trailing={<Arrival {...notification} />}
      onPress={() => {
        if (!notification.isRead) markRead(notification.id);
        open(opens);
      }}
    />
  );
}

function Arrival({ atMs, isRead }: Notification) {
  const format = useFormat();
  const [today, day] = [useToday(), dayInZone(atMs, format.timeZone)];
  return (
    <Column gap={0} align="flex-end">
      <Text variant="tiny" isConfined>
        {day === today ? format.time(atMs) : format.day(day, "short")}
      </Text>
      {!isRead && <UnreadDot />}
    </Column>
  );
}

function UnreadDot() {
  const t = useTexts(notificationTexts);
  const backgroundColor = useTheme().colours.accent;
  return (
    <View
      aria-label={t("unread")}
      style={{ width: 10, height: 10, margin: 4, borderRadius: 5, backgroundColor }}
    />
  );
}
