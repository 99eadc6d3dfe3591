import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";
import { isRunning, takesEntries } from "@stomp/rules/championships/championship";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useApi } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { useConfirm } from "../../ui/feedback";
import { PayFlow } from "../payments/PayFlow";
import { entryTexts } from "./entryTexts";
import { lacksOnlyPhoto } from "./lacksOnlyPhoto";
import { useFeeText } from "./wording";

/** The athlete's next step, if there is one. */
export function EntryAction({ championship }: { championship: ChampionshipDetail }) {
  const { id, kind, state, feeCents, currency, entry } = championship;
  const t = useTexts(entryTexts);
  const { navigate } = useAppNavigation();
  const { championships } = useApi();
  const refresh = useRefresh("championships");
  const join = useMutation(championships.join.mutationOptions({ onSettled: refresh }));

  if (!entry) {
    return (
      takesEntries(state) && (
        <JoinButton
          championship={championship}
          isBusy={join.isPending}
          onJoin={() => join.mutate({ id })}
        />
      )
    );
  }
  if (entry.state === "pending" && feeCents !== null && takesEntries(state)) {
    return (
      <PayFlow
        amountCents={feeCents}
        currency={currency}
        payment={entry.payment}
        start={() => championships.pay.call({ id })}
        onSettled={refresh}
        startsAtOnce={join.isSuccess}
      />
    );
  }
  if (entry.prize === "unclaimed")
    return <Button label={t("claim")} onPress={() => navigate("ClaimPrize", { id })} />;
  if (!entry.canSubmit) return null;
  if (kind === "weightLoss")
    return <Button label={t("weighIn")} onPress={() => navigate("ProofWeighIn", { id })} />;

  if (lacksOnlyPhoto(championship))
    return <Button label={t("addPhoto")} onPress={() => navigate("SubmitResult", { id })} />;
  const hasSubmitted = entry.submissions.length > 0;
  return (
    <Button
      variant={hasSubmitted ? "secondary" : "primary"}
      label={t(hasSubmitted ? "submitAgain" : "submitResult")}
      onPress={() => navigate("SubmitResult", { id })}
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
  championship: { id, state, entry },
}: {
  championship: ChampionshipDetail;
}) {
  const t = useTexts(entryTexts);
  const confirm = useConfirm();
  const withdraw = useMutation(
    useApi().championships.withdraw.mutationOptions({ onSettled: useRefresh("championships") }),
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
