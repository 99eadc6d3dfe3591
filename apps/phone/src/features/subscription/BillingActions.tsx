import type { SubscriptionReply } from "@stomp/contract/subscription/endpoints";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useSession } from "../../data/hooks";
import { useDevice } from "../../device/context";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { useHaptics } from "../../ui/feedback";
import { LoadingState } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useToast } from "../../ui/Toast";
import { isSubscribed, redeem } from "./knownSubscription";
import { subscriptionTexts } from "./texts";

export function BillingActions({ subscription }: { subscription: SubscriptionReply }) {
  const t = useTexts(subscriptionTexts);
  const { billing } = useDevice();
  const manage = useMutation({ mutationFn: () => billing.manage() });
  if (!subscription.stores.includes(billing.store)) return <Banner title={t("notOnSale")} />;
  if (!isSubscribed(subscription)) return <Offer />;
  return (
    <Button
      label={t("manage")}
      variant={subscription.state === "grace" ? "primary" : "secondary"}
      onPress={manage.mutate}
    />
  );
}

function Offer() {
  const t = useTexts(subscriptionTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const { billing } = session.device;
  const toast = useToast();
  const playHaptic = useHaptics();
  const storeState = useQuery({ queryKey: ["billingState"], queryFn: () => billing.getState() });

  const purchase = useMutation({
    async mutationFn() {
      const result = await billing.purchase(session.userId);
      if (result === "cancelled") return;
      if (typeof result === "string") return toast(t(result));
      await redeem(session, result);
      playHaptic("success");
    },
  });
  const restore = useMutation({
    async mutationFn() {
      const receipts = await billing.restore();
      if (receipts.length === 0) toast(t("nothingToRestore"));
      for (const receipt of receipts) await redeem(session, receipt);
    },
  });

  const price = storeState.data?.monthlyPrice;
  if (storeState.isLoading) return <LoadingState />;
  if (!price)
    return (
      <Banner
        tone="warning"
        title={t("storeUnreachable")}
        action={{ label: common("tryAgain"), onPress: storeState.refetch }}
      />
    );
  return (
    <>
      <Text variant="caption" isCentred>
        {t("renewalTerms")}
      </Text>
      <Button
        label={t("subscribe", { price })}
        isBusy={purchase.isPending}
        onPress={purchase.mutate}
      />
      <Button
        label={t("restore")}
        variant="plain"
        isBusy={restore.isPending}
        onPress={restore.mutate}
      />
    </>
  );
}
