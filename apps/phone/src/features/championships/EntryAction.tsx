import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";
import { isRunning } from "@stomp/rules/championships/championship";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useApi } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { useConfirm } from "../../ui/feedback";
import { useToast } from "../../ui/Toast";
import { PayFlow } from "../payments/PayFlow";
import type { EntryStep } from "./entryStep";
import { entryTexts } from "./entryTexts";
import { useFeeText } from "./wording";

const SHEETS = {
  claim: "ClaimPrize",
  weighIn: "ProofWeighIn",
  submitResult: "SubmitResult",
  addPhoto: "SubmitResult",
  submitAgain: "SubmitResult",
} as const;

export function EntryAction({
  championship,
  step,
}: {
  championship: ChampionshipDetail;
  step: EntryStep;
}) {
  const { id, feeCents, currency, entry } = championship;
  const t = useTexts(entryTexts);
  const { navigate } = useAppNavigation();
  const { championships } = useApi();
  const refresh = useRefresh("championships");
  const join = useMutation(championships.join.mutationOptions({ onSettled: refresh }));

  if (step === "join")
    return (
      <JoinButton
        championship={championship}
        isBusy={join.isPending}
        onJoin={() => join.mutate({ id })}
      />
    );
  if (step === "pay") {
    return (
      <PayFlow
        amountCents={feeCents ?? 0}
        currency={currency}
        payment={entry?.payment ?? null}
        start={() => championships.pay.call({ id })}
        onSettled={refresh}
        startsAtOnce={join.isSuccess}
      />
    );
  }
  return (
    <Button
      variant={step === "submitAgain" ? "secondary" : "primary"}
      label={t(step)}
      onPress={() => navigate(SHEETS[step], { id })}
    />
  );
}

type JoinButtonProps = { championship: ChampionshipDetail; isBusy: boolean; onJoin(): void };

function JoinButton({ championship, isBusy, onJoin }: JoinButtonProps) {
  const { id, kind, feeCents, entrantCount, capacity } = championship;
  const t = useTexts(entryTexts);
  const fee = useFeeText(championship);
  const { navigate } = useAppNavigation();
  const own = useQuery(
    useApi().championships.teams.getOwn.queryOptions({ enabled: kind === "team" }),
  );

  if (entrantCount >= capacity) return <Button isDisabled label={t("full")} onPress={onJoin} />;
  if (kind === "team" && own.data?.team === null)
    return <Button label={t("findTeam")} onPress={() => navigate("Team")} />;
  return (
    <Button
      label={feeCents === null ? t("join") : t("joinFor", { fee })}
      isBusy={isBusy}
      onPress={kind === "weightLoss" ? () => navigate("JoinWeightLoss", { id }) : onJoin}
    />
  );
}

export function WithdrawButton({
  championship: { id, state, feeCents, entry },
}: {
  championship: ChampionshipDetail;
}) {
  const t = useTexts(entryTexts);
  const confirm = useConfirm();
  const toast = useToast();
  const getsRefund = feeCents !== null && state === "open" && entry?.state !== "pending";
  const withdraw = useMutation(
    useApi().championships.withdraw.mutationOptions({
      onSuccess: () => toast(t(getsRefund ? "withdrawnWithRefund" : "withdrawn")),
      onSettled: useRefresh("championships"),
    }),
  );
  if (!entry || entry.state === "withdrawn" || !isRunning(state)) return null;

  const message = t(
    state === "open" || entry.state === "pending" ? "withdrawEarly" : "withdrawLate",
  );
  async function ask(): Promise<void> {
    const question = {
      title: t("withdrawQuestion"),
      message,
      confirmLabel: t("withdraw"),
      isDestructive: true,
    };
    if (await confirm(question)) withdraw.mutate({ id });
  }
  return (
    <Button
      variant="danger"
      label={t("withdraw")}
      isBusy={withdraw.isPending}
      onPress={() => void ask()}
    />
  );
}
