import type { PremiumFeature } from "@stomp/rules/subscription/premium";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Screen } from "../../ui/Screen";
import { EmptyState } from "../../ui/states";
import { useKnownSubscription, useSubscriptionCheck } from "./knownSubscription";
import { SubscriptionScreen } from "./SubscriptionScreen";
import { subscriptionTexts } from "./texts";
import { UnconfirmedState } from "./UnconfirmedState";

type PremiumGateProps = {
  feature: PremiumFeature;
  /** For part of a screen, which leads to the subscription screen instead of becoming it. */
  isSection?: boolean;
  children: ReactNode;
};

/** Shows its content only while the trial or the subscription lasts. */
export function PremiumGate({ feature, isSection, children }: PremiumGateProps): ReactNode {
  const t = useTexts(subscriptionTexts);
  const navigation = useAppNavigation();
  const check = useSubscriptionCheck();
  const known = useKnownSubscription();

  if (known?.state === "expired") {
    if (!isSection) return <SubscriptionScreen />;
    const action = {
      label: t("seeSubscription"),
      onPress: () => navigation.navigate("Subscription"),
    };
    return (
      <EmptyState icon={Lock} title={t("locked")} body={t(`${feature}Detail`)} action={action} />
    );
  }
  if (known?.confirmation.holds) return children;

  const unconfirmed = <UnconfirmedState check={check} />;
  return isSection ? unconfirmed : <Screen title={t(feature)}>{unconfirmed}</Screen>;
}
