import { quietHoursPreference } from "@stomp/contract/notifications/preferences";
import { groupBy } from "@stomp/rules/lists";
import Bell from "lucide-react-native/icons/bell";
import Moon from "lucide-react-native/icons/moon";
import { use } from "react";
import { usePreference } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import {
  NOTIFICATION_TOPICS,
  NotificationViewsContext,
  type NotificationView,
} from "../../navigation/notificationViews";
import { Card, Section } from "../../ui/Card";
import { TimeField } from "../../ui/dateFields";
import { Divider } from "../../ui/layout";
import { ListRow, SwitchRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { useProfile } from "../account/profile";
import { AlertPermissionBanner } from "./AlertPermissionBanner";
import { notificationTexts } from "./texts";

export function NotificationsMenuRow() {
  const t = useTexts(notificationTexts);
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Bell}
      title={t("title")}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  );
}

export function NotificationSettingsScreen() {
  const t = useTexts(notificationTexts);
  const roles = useProfile()?.roles ?? [];
  const views = use(NotificationViewsContext).filter(({ role }) => !role || roles.includes(role));
  const viewsByTopic = groupBy(views, ({ topic }) => topic);
  return (
    <Screen title={t("settings")}>
      <AlertPermissionBanner />
      <QuietHoursCard />
      {NOTIFICATION_TOPICS.map((topic) => (
        <Section key={topic} title={t(`topic_${topic}`)}>
          <Card isFlush>
            {viewsByTopic.get(topic)?.map((view) => (
              <KindSwitch key={view.kind.name} view={view} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

function QuietHoursCard() {
  const t = useTexts(notificationTexts);
  const [hours, setHours] = usePreference(quietHoursPreference);
  return (
    <Card isFlush>
      <SwitchRow
        icon={Moon}
        title={t("quietHours")}
        detail={t("quietHoursDetail")}
        isOn={hours.isOn}
        onChange={(isOn) => setHours({ ...hours, isOn })}
      />
      {hours.isOn && (
        <>
          <Divider />
          <TimeField
            label={t("from")}
            value={hours.fromMinute}
            onChange={(fromMinute) => setHours({ ...hours, fromMinute })}
          />
          <TimeField
            label={t("until")}
            value={hours.untilMinute}
            onChange={(untilMinute) => setHours({ ...hours, untilMinute })}
          />
        </>
      )}
    </Card>
  );
}

function KindSwitch({ view }: { view: NotificationView }) {
  const t = useTexts(view.texts);
  const [isWanted, setIsWanted] = usePreference(view.kind.isWanted);
  return (
    <SwitchRow icon={view.icon} title={t(view.switchText)} isOn={isWanted} onChange={setIsWanted} />
  );
}
