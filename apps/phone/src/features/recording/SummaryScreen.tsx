import { linesOf } from "@stomp/rules/recording/path";
import { useMutation } from "@tanstack/react-query";
import Pencil from "lucide-react-native/icons/pencil";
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
import { DetailsForm } from "../activities/DetailsForm";
import { estimateActivity } from "../activities/estimate";
import { SegmentEditor } from "../activities/SegmentEditor";
import { activityTexts } from "../activities/texts";
import { CELLS } from "../territory/cellCache";
import { draftOf, type Recording } from "./recorder";
import { recordingTexts } from "./texts";
import { useRecorder, useRecording } from "./useRecording";

export function SummaryScreen() {
  const recording = useRecording();
  return recording && <Summary recording={recording} />;
}

export function SummaryDetailsSheet() {
  const [recorder, recording] = [useRecorder(), useRecording()];
  return (
    recording && (
      <DetailsForm
        details={recording.header.details}
        onSave={(changes) => recorder.edit(changes)}
      />
    )
  );
}

export function SummarySegmentsScreen() {
  const [recorder, recording] = [useRecorder(), useRecording()];
  const draft = useMemo(() => recording && draftOf(recording), [recording]);
  return (
    draft && (
      <SegmentEditor
        track={draft.track}
        details={draft.details}
        onSave={(changes) => recorder.edit(changes)}
      />
    )
  );
}

function Summary({ recording }: { recording: Recording }) {
  const t = useTexts(recordingTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const isFirstSave = useRecords("zone", { limit: 1 }).data?.length === 0;
  const estimate = useLocalQuery({
    key: ["estimate", recording.header],
    topics: [CELLS],
    read: (session) => estimateActivity(session, draftOf(recording)),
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
      <Loaded query={estimate}>
        {({ activity, analysis }) => <ActivityReport activity={activity} analysis={analysis} />}
      </Loaded>
      {isFirstSave && hasLines && (
        <Banner icon={ShieldCheck} title={t("zonesTitle")} body={t("zonesBody")} />
      )}
      <Card isFlush>
        <ListRow
          icon={Pencil}
          title={useTexts(activityTexts)("details")}
          onPress={() => navigation.navigate("SummaryDetails")}
        />
      </Card>
    </Screen>
  );
}

function SaveOrDiscard({ canSave }: { canSave: boolean }) {
  const t = useTexts(recordingTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const recorder = useRecorder();
  const confirm = useConfirm();
  const goHome = () => navigation.popTo("Tabs", { screen: "Home" });
  const save = useMutation({ mutationFn: () => recorder.save().then(goHome) });
  const discard = useMutation({
    async mutationFn() {
      if (
        await confirm({
          title: t("discardQuestion"),
          confirmLabel: common("discard"),
          isDestructive: true,
        })
      )
        await recorder.discard().then(goHome);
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
