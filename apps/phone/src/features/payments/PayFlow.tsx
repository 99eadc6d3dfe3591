import type { Payment } from "@stomp/contract/payments/endpoints";
import { isUnsettled } from "@stomp/rules/payments/payment";
import { SECOND_MS } from "@stomp/rules/time";
import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useEffect, useEffectEvent, useState } from "react";
import { useApi } from "../../data/hooks";
import { useDevice } from "../../device/context";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { useHaptics } from "../../ui/feedback";
import { paymentTexts } from "./texts";

const CHECK_EVERY_MS = 5 * SECOND_MS;

type PayFlowProps = {
  amountCents: number;
  currency: string;
  /** The item's latest attempt, as the server gave it with the item. */
  payment: Payment | null;
  /** Calls the item's own pay endpoint. */
  start(): Promise<Payment>;
  /** The money has arrived or been returned, so the item must be read again. */
  onSettled(): void;
  /** For an athlete who has just asked to pay on the screen before. */
  startsAtOnce?: boolean;
};

/** Opens the provider's page, waits for the server's word, and offers another try. It goes in a footer. */
export function PayFlow({ amountCents, currency, ...flow }: PayFlowProps) {
  const t = useTexts(paymentTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const { state, isPaying, pay } = usePayment(flow);

  if (state === "processing")
    return <Banner icon={Hourglass} title={t("processing")} body={t("processingDetail")} />;
  const hasFailed = state === "failed" || state === "declined";
  return (
    <>
      {hasFailed && <Banner tone="danger" title={t("failed")} body={t("failedDetail")} />}
      <Button
        label={
          hasFailed ? common("tryAgain") : t("pay", { amount: format.money(amountCents, currency) })
        }
        isBusy={isPaying || state === "paid"}
        onPress={pay}
      />
    </>
  );
}

function usePayment({
  payment,
  start,
  onSettled,
  startsAtOnce,
}: Omit<PayFlowProps, "amountCents" | "currency">) {
  const api = useApi();
  const queryClient = useQueryClient();
  const device = useDevice();
  const playHaptic = useHaptics();
  const [started, setStarted] = useState<Payment | null>(null);
  const latest = started ?? payment;

  const check = useQuery(
    api.payments.check.queryOptions({
      input: latest ? { id: latest.id } : skipToken,
      refetchInterval: ({ state: { data } }) =>
        (!data || isUnsettled(data.state)) && CHECK_EVERY_MS,
    }),
  );
  const { mutate: pay, isPending: isPaying } = useMutation({
    async mutationFn() {
      const attempt = await start();
      setStarted(attempt);
      if (attempt.url && attempt.state !== "processing") await device.openPaymentPage(attempt.url);
      // A check that began before the page closed may have missed the payment.
      await queryClient.cancelQueries({ queryKey: api.payments.key() });
      await queryClient.invalidateQueries({ queryKey: api.payments.key() });
    },
  });

  const state = (check.data ?? latest)?.state;
  const settle = useEffectEvent(() => {
    if (state === "paid") playHaptic("success");
    onSettled();
  });
  useEffect(() => {
    if (state === "paid" || state === "refunded") settle();
  }, [state]);
  useEffect(() => {
    if (startsAtOnce) pay();
  }, [startsAtOnce, pay]);

  return { state, isPaying, pay };
}
