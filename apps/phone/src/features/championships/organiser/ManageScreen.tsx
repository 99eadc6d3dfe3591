import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";
import { deadlineMs, isRunning } from "@stomp/rules/championships/championship";
import { useMutation } from "@tanstack/react-query";
import FileDown from "lucide-react-native/icons/file-down";
import Gift from "lucide-react-native/icons/gift";
import Megaphone from "lucide-react-native/icons/megaphone";
import Pencil from "lucide-react-native/icons/pencil";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useSession } from "../../../data/hooks";
import { useRefresh } from "../../../data/useRefresh";
import { useFormat, useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { useConfirm } from "../../../ui/feedback";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { Loaded } from "../../../ui/states";
import { reviewTexts } from "../../reviews/texts";
import { ChampionshipCard } from "../ChampionshipCard";
import { useChampionship } from "../useChampionship";
import { organiserTexts } from "./texts";

export function ManageScreen({ route, navigation }: ScreenProps<"ManageChampionship">) {
  const { id } = route.params;
  const t = useTexts(organiserTexts);
  const format = useFormat();
  const query = useChampionship(id);
  const state = query.data?.state;
  const nextStep = (state === "draft" && "publish") || (state === "review" && "close");
  return (
    <Screen
      title={t("manage")}
      footer={nextStep && <StepButton id={id} step={nextStep} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(championship) => (
          <>
            <ChampionshipCard
              championship={championship}
              onPress={() => navigation.navigate("Championship", { id }, { pop: true })}
            />
            {state === "review" && (
              <Banner
                title={t("beforeClosing")}
                body={t("beforeClosingBody", { time: format.dateTime(deadlineMs(championship)) })}
              />
            )}
            <Tools championship={championship} />
            {state === "draft" && (
              <StepButton id={id} step="deleteDraft" onDone={navigation.goBack} />
            )}
            {isRunning(championship.state) && <StepButton id={id} step="cancel" />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Tools({ championship }: { championship: ChampionshipDetail }) {
  const { id, state, canEdit } = championship;
  const t = useTexts(organiserTexts);
  const reviewText = useTexts(reviewTexts);
  const { navigate } = useAppNavigation();
  const { api, device } = useSession();
  const share = useMutation({
    async mutationFn() {
      const { csv } = await api.championships.organiser.exportResults({ id });
      await device.shareSheet.shareFile({
        name: "results.csv",
        mimeType: "text/csv",
        content: csv,
      });
    },
  });
  return (
    <Card isFlush>
      {canEdit && (
        <ListRow
          icon={Pencil}
          title={t("edit")}
          detail={t("editDetail")}
          onPress={() => navigate("EditChampionship", { draft: championship })}
        />
      )}
      {isRunning(state) && (
        <ListRow
          icon={ShieldCheck}
          title={reviewText("queue")}
          onPress={() => navigate("ReviewQueue", { championshipId: id })}
        />
      )}
      {state === "closed" && (
        <ListRow icon={Gift} title={t("claims")} onPress={() => navigate("PrizeClaims", { id })} />
      )}
      {state !== "draft" && (
        <>
          <ListRow
            icon={Megaphone}
            title={t("announce")}
            onPress={() => navigate("Announce", { id })}
          />
          <ListRow icon={FileDown} title={t("export")} onPress={() => share.mutate()} />
        </>
      )}
    </Card>
  );
}

type StepButtonProps = {
  id: string;
  step: "publish" | "close" | "cancel" | "deleteDraft";
  onDone?(): void;
};

/** None of the steps can be undone, so each asks first. */
function StepButton({ id, step, onDone }: StepButtonProps) {
  const t = useTexts(organiserTexts);
  const confirm = useConfirm();
  const { organiser } = useSession().api.championships;
  const take = useMutation({
    mutationFn: () => organiser[step]({ id }),
    onSuccess: onDone,
    onSettled: useRefresh("championships"),
  });
  const isDestructive = step === "cancel" || step === "deleteDraft";

  async function ask(): Promise<void> {
    const question = {
      title: t(step),
      message: t(`${step}Effect`),
      confirmLabel: t("confirm"),
      cancelLabel: t("notNow"),
      isDestructive,
    };
    if (await confirm(question)) take.mutate();
  }
  return (
    <Button
      variant={isDestructive ? "danger" : "primary"}
      label={t(step)}
      isBusy={take.isPending}
      onPress={() => void ask()}
    />
  );
}
