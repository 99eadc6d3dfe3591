import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";
import { awaitsClosing, isRunning } from "@stomp/rules/championships/championship";
import { useMutation, useQuery } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import Eye from "lucide-react-native/icons/eye";
import FileDown from "lucide-react-native/icons/file-down";
import Gift from "lucide-react-native/icons/gift";
import Megaphone from "lucide-react-native/icons/megaphone";
import Pencil from "lucide-react-native/icons/pencil";
import { useApi, useSession } from "../../../data/hooks";
import { useRefresh } from "../../../data/useRefresh";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { Loaded, shownData } from "../../../ui/states";
import { useNowMs } from "../../../ui/useNow";
import { Announcements, Leaders } from "../sections";
import { useChampionship } from "../useChampionship";
import { StageCard, type Managed } from "./StageCard";
import { StepButton } from "./StepButton";
import { organiserTexts } from "./texts";

export function ManageScreen({ route, navigation }: ScreenProps<"ManageChampionship">) {
  const { id } = route.params;
  const t = useTexts(organiserTexts);
  const query = useChampionship(id);
  const flags = useQuery(useApi().championships.reviews.countFlags.queryOptions({ input: { id } }));
  const flagCount = flags.data?.count ?? 0;
  const shown = shownData(query);

  return (
    <Screen
      overline={shown && t("manage")}
      title={shown?.name ?? t("manage")}
      footer={shown && <NextStep championship={shown} flagCount={flagCount} />}
      onRefresh={useRefresh("championships")}
    >
      <Loaded query={query}>
        {(championship) => (
          <>
            <StageCard championship={championship} flagCount={flagCount} />
            <Tools championship={championship} />
            <Leaders championship={championship} />
            <Announcements championship={championship} />
            {championship.state === "draft" && (
              <StepButton id={id} step="deleteDraft" onDone={navigation.goBack} />
            )}
            {isRunning(championship.state) && <StepButton id={id} step="cancel" />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function NextStep({ championship, flagCount }: Managed) {
  const { id, state, entry } = championship;
  const t = useTexts(organiserTexts);
  const { navigate } = useAppNavigation();
  const canClose = awaitsClosing(championship, useNowMs()) && flagCount === 0;
  // Nobody reviews their own entry.
  const count = entry?.state === "flagged" ? flagCount - 1 : flagCount;

  if (state === "draft") return <StepButton id={id} step="publish" />;
  if (state === "closed")
    return (
      <Button icon={Gift} label={t("claims")} onPress={() => navigate("PrizeClaims", { id })} />
    );
  if (isRunning(state) && count > 0)
    return (
      <Button
        label={t("reviewEntries", { count })}
        onPress={() => navigate("ReviewQueue", { championshipId: id })}
      />
    );
  return state === "review" && <StepButton id={id} step="close" isDisabled={!canClose} />;
}

function Tools({ championship }: { championship: ChampionshipDetail }) {
  const { id, state, canEdit } = championship;
  const t = useTexts(organiserTexts);
  const { navigate } = useAppNavigation();
  const { api, device } = useSession();
  const canCheckPhotos = awaitsClosing(championship, useNowMs()) && championship.needsPhoto;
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
      {canCheckPhotos && <PhotoCheckRow id={id} />}
      <ListRow
        icon={Eye}
        title={t("view")}
        onPress={() => navigate("Championship", { id }, { pop: true })}
      />
      {canEdit && (
        <ListRow
          icon={Pencil}
          title={t("edit")}
          detail={t("editDetail")}
          onPress={() => navigate("EditChampionship", { draft: championship })}
        />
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

function PhotoCheckRow({ id }: { id: string }) {
  const t = useTexts(organiserTexts);
  const { navigate } = useAppNavigation();
  const check = useMutation(
    useApi().championships.reviews.checkWinnersPhotos.mutationOptions({
      onSuccess: () => navigate("ReviewQueue", { championshipId: id }),
      onSettled: useRefresh("championships"),
    }),
  );
  return (
    <ListRow
      icon={Camera}
      iconColour="accent"
      title={t("checkPhotos")}
      detail={t("checkPhotosDetail")}
      onPress={() => check.mutate({ id })}
    />
  );
}
