import { trialDaysLeft } from "@stomp/rules/subscription/subscription";
import Crown from "lucide-react-native/icons/crown";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { ListRow } from "../../ui/ListRow";
import { useNowMs } from "../../ui/useNow";
import { useKnownSubscription } from "./knownSubscription";
import { subscriptionTexts } from "./texts";

const TRIAL_NOTICE_DAYS = 3;

function useStatus(): { text: string; needsAttention: boolean } | null {
  const t = useTexts(subscriptionTexts);
  const subscription = useKnownSubscription();
  const nowMs = useNowMs();
  if (!subscription) return null;
  if (subscription.state !== "trial")
    return { text: t(subscription.state), needsAttention: subscription.state === "grace" };
  const count = trialDaysLeft(subscription, nowMs);
  return { text: t("trialStatus", { count }), needsAttention: count <= TRIAL_NOTICE_DAYS };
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
  const t = useTexts(subscriptionTexts);
  const navigation = useAppNavigation();
  const status = useStatus();
  if (!status?.needsAttention) return null;
  return (
    <Banner
      tone="warning"
      icon={Crown}
      title={status.text}
      action={{ label: t("seeSubscription"), onPress: () => navigation.navigate("Subscription") }}
    />
  );
}
