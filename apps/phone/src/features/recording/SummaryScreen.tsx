import { linesOf } from "@stomp/rules/recording/path";
import { useMutation } from "@tanstack/react-query";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Ruler from "lucide-react-native/icons/ruler";
import Scissors from "lucide-react-native/icons/scissors";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useMemo } from "react";
import { useLocalQuery, useRecords } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useConfirm } from "../../ui/feedback";
import { Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { ActivityMap } from "../activities/ActivityMap";
import { ActivityReport } from "../activities/ActivityReport";
import { estimateActivity, type ActivityDraft } from "../activities/estimate";
import { activityTexts } from "../activities/texts";
import { CELLS } from "../territory/cellCache";
import type { Recording } from "./recording";
import { StorageBanner } from "./StorageBanner";
import { recordingTexts } from "./texts";
import { useDraft } from "./useDraft";
import { useHomeWhenGone } from "./useHomeWhenGone";
import { useRecorder, useRecording } from "./useRecording";

export function SummaryScreen() {
  const [recording, draft] = [useRecording(), useDraft()];
  useHomeWhenGone();
  return recording && draft && <Summary recording={recording} draft={draft} />;
}

function Summary({ recording, draft }: { recording: Recording; draft: ActivityDraft }) {
  const t = useTexts(recordingTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const isFirstSave = useRecords("zone", { limit: 1 }).data?.length === 0;
  const estimate = useLocalQuery({
    key: ["estimate", recording.header],
    topics: [CELLS],
    read: (session) => estimateActivity(session, draft),
    keepsLastResult: true,
  });
  const path = estimate.data?.analysis.path;
  const lines = useMemo(() => linesOf(path ?? []), [path]);
  const hasLines = lines.length > 0;
  const isEmpty = recording.fixes.length === 0;

  return (
    <Screen
      title={t("summary")}
      hero={hasLines && <ActivityMap lines={lines} estimatedCells={estimate.data?.crossedCells} />}
      actions={
        hasLines && (
          <Pill
            icon={Scissors}
            label={common("edit")}
            onPress={() => navigation.navigate("SummarySegments")}
          />
        )
      }
      footer={<SaveOrDiscard canSave={!isEmpty} />}
    >
      {isEmpty && <Banner tone="warning" title={t("nothingRecorded")} />}
      {recording.isFull && <Banner title={t("limitReached")} body={t("limitReachedBody")} />}
      <StorageBanner />
      <Loaded query={estimate}>
        {({ activity, analysis }) => (
          <ActivityReport
            activity={activity}
            analysis={analysis}
            events={draft.track.events}
            editRows={<EditRows isIndoors={recording.isIndoors} />}
          />
        )}
      </Loaded>
      {isFirstSave && hasLines && (
        <Banner icon={ShieldCheck} title={t("zonesTitle")} body={t("zonesBody")} />
      )}
      {!recording.isFull && (
        <Card isFlush>
          <GoOnRow />
        </Card>
      )}
    </Screen>
  );
}

function EditRows({ isIndoors }: { isIndoors: boolean }) {
  const t = useTexts(recordingTexts);
  const details = useTexts(activityTexts)("details");
  const navigation = useAppNavigation();
  return (
    <>
      {isIndoors && (
        <ListRow
          icon={Ruler}
          iconColour="accent"
          title={t("correctDistance")}
          detail={t("correctDistanceHint")}
          onPress={() => navigation.navigate("SummaryDistance")}
        />
      )}
      <ListRow
        icon={Pencil}
        title={details}
        onPress={() => navigation.navigate("SummaryDetails")}
      />
    </>
  );
}

function GoOnRow() {
  const t = useTexts(recordingTexts);
  const navigation = useAppNavigation();
  const recorder = useRecorder();
  const resume = useMutation({
    mutationFn: () => recorder.resume(),
    onSuccess: () => navigation.replace("Recording"),
  });
  return <ListRow icon={Play} title={t("goOn")} onPress={resume.mutate} />;
}

function SaveOrDiscard({ canSave }: { canSave: boolean }) {
  const t = useTexts(recordingTexts);
  const common = useTexts(commonTexts);
  const recorder = useRecorder();
  const confirm = useConfirm();
  const save = useMutation({ mutationFn: () => recorder.save() });
  const discard = useMutation({
    async mutationFn() {
      if (
        await confirm({
          title: t("discardQuestion"),
          confirmLabel: common("discard"),
          isDestructive: true,
        })
      )
        await recorder.discard();
    },
  });
  return (
    <Row>
      <Button flex={1} variant="secondary" label={common("discard")} onPress={discard.mutate} />
      <Button
        flex={1.6}
        label={common("save")}
        isDisabled={!canSave}
        isBusy={save.isPending}
        onPress={save.mutate}
      />
    </Row>
  );
}
