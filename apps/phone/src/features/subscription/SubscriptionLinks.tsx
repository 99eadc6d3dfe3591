import { trialDaysLeft } from "@stomp/rules/subscription/subscription";
import Crown from "lucide-react-native/icons/crown";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { IconDisc } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { useNowMs } from "../../ui/useNow";
import { useKnownSubscription } from "./knownSubscription";
import { subscriptionTexts } from "./texts";

const TRIAL_NOTICE_DAYS = 3;

function useStatus(): { text: string; warning?: string } | null {
  const t = useTexts(subscriptionTexts);
  const subscription = useKnownSubscription();
  const nowMs = useNowMs();
  if (!subscription) return null;
  if (subscription.state === "grace") return { text: t("grace"), warning: t("graceWarning") };
  if (subscription.state !== "trial") return { text: t(subscription.state) };
  const count = trialDaysLeft(subscription, nowMs);
  const text = t("trialStatus", { count });
  return count <= TRIAL_NOTICE_DAYS ? { text, warning: t("trialWarning") } : { text };
}

export function SubscriptionMenuRow() {
  const t = useTexts(subscriptionTexts);
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Crown}
      title={t("subscription")}
      detail={useStatus()?.text}
      onPress={() => navigation.navigate("Subscription")}
    />
  );
}

/** On Home, in the trial's last days and when a renewal has failed. */
export function SubscriptionNotice() {
  const navigation = useAppNavigation();
  const status = useStatus();
  if (!status?.warning) return null;
  return (
    <Card isFlush>
      <ListRow
        leading={<IconDisc icon={Crown} colour="orange" />}
        title={status.text}
        detail={status.warning}
        onPress={() => navigation.navigate("Subscription")}
      />
    </Card>
  );
}
