import type { SubscriptionReply } from "@stomp/contract/subscription/endpoints";
import { PREMIUM_FEATURES } from "@stomp/rules/subscription/premium";
import { TRIAL_DAYS, trialDaysLeft } from "@stomp/rules/subscription/subscription";
import { dayInZone } from "@stomp/rules/time";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import ChartLine from "lucide-react-native/icons/chart-line";
import Check from "lucide-react-native/icons/check";
import Crown from "lucide-react-native/icons/crown";
import Lock from "lucide-react-native/icons/lock";
import Trophy from "lucide-react-native/icons/trophy";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { BigFigure, ProgressBar } from "../../ui/figures";
import { Icon, IconDisc } from "../../ui/Icon";
import { Column } from "../../ui/layout";
import { LeadCard } from "../../ui/LeadCard";
import { LegalLinks } from "../../ui/LegalLinks";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useNowMs } from "../../ui/useNow";
import { BillingActions } from "./BillingActions";
import { useKnownSubscription, useSubscriptionCheck } from "./knownSubscription";
import { subscriptionTexts } from "./texts";
import { UnconfirmedState } from "./UnconfirmedState";

const FEATURE_ICONS = { plans: CalendarCheck, championships: Trophy, reports: ChartLine };

export function SubscriptionScreen() {
  const t = useTexts(subscriptionTexts);
  const check = useSubscriptionCheck();
  const subscription = useKnownSubscription();
  if (!subscription)
    return (
      <Screen title={t("subscription")}>
        <UnconfirmedState check={check} />
      </Screen>
    );

  const mark =
    subscription.state === "expired" ? (
      <Icon icon={Lock} colour="muted" />
    ) : (
      <Icon icon={Check} colour="accent" />
    );
  return (
    <Screen
      title={t("subscription")}
      footer={<BillingActions subscription={subscription} />}
      onRefresh={check.refetch}
    >
      {subscription.state === "trial" ? (
        <TrialCard trial={subscription} />
      ) : (
        <StateCard subscription={subscription} />
      )}
      <Card isFlush>
        {PREMIUM_FEATURES.map((feature) => (
          <ListRow
            key={feature}
            leading={<IconDisc icon={FEATURE_ICONS[feature]} />}
            title={t(feature)}
            detail={t(`${feature}Detail`)}
            trailing={mark}
          />
        ))}
      </Card>
      <Text variant="caption" isCentred>
        {t("alwaysFree")}
      </Text>
      <LegalLinks />
    </Screen>
  );
}

function TrialCard({ trial }: { trial: SubscriptionReply }) {
  const t = useTexts(subscriptionTexts);
  const format = useFormat();
  const count = trialDaysLeft(trial, useNowMs());
  return (
    <Card>
      <Column gap={0}>
        <Text variant="caption">{t("trial")}</Text>
        <BigFigure value={format.number(count)} unit={t("daysLeft", { count })} />
      </Column>
      <ProgressBar fraction={count / TRIAL_DAYS} label={t("trial")} />
      <Text variant="caption">{t("trialDetail")}</Text>
    </Card>
  );
}

function StateCard({
  subscription: { state, endsAtMs, willRenew },
}: {
  subscription: SubscriptionReply;
}) {
  const t = useTexts(subscriptionTexts);
  const format = useFormat();
  const date = format.day(dayInZone(endsAtMs, format.timeZone), "withYear");
  return (
    <LeadCard
      icon={Crown}
      colour={state === "grace" ? "orange" : "accent"}
      title={t(state)}
      body={t(state === "active" && !willRenew ? "endingDetail" : `${state}Detail`, { date })}
    />
  );
}
