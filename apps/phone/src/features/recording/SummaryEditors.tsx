import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { useFormat, useTexts } from "../../i18n/wording";
import { FormNumber } from "../../ui/formFields";
import { FormSheet } from "../../ui/FormSheet";
import { Text } from "../../ui/Text";
import { DetailsForm } from "../activities/DetailsForm";
import { SegmentEditor } from "../activities/SegmentEditor";
import { recordingTexts } from "./texts";
import { useDraft } from "./useDraft";
import { useProgress, useRecorder, useRecording } from "./useRecording";

const DISTANCE_RANGE_M = { min: 10, max: 200_000 };
const distanceForm = z.object({ distanceM: z.number() });

export function SummaryDetailsSheet() {
  const [recorder, draft] = [useRecorder(), useDraft()];
  return (
    draft && <DetailsForm details={draft.details} onSave={(changes) => recorder.edit(changes)} />
  );
}

export function SummarySegmentsScreen() {
  const [recorder, draft] = [useRecorder(), useDraft()];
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

export function SummaryDistanceSheet() {
  const t = useTexts(recordingTexts);
  const format = useFormat();
  const [recorder, recording, progress] = [useRecorder(), useRecording(), useProgress()];
  const form = useForm({
    resolver: zodResolver(distanceForm),
    defaultValues: { distanceM: recording?.header.correctedDistanceM ?? progress?.distanceM ?? 0 },
  });
  return (
    <FormSheet
      title={t("correctDistance")}
      form={form}
      onSave={({ distanceM }) => recorder.correctDistance(distanceM)}
    >
      <FormNumber
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="distanceM"
        label={t("treadmillDistance", { unit: format.distanceUnit })}
        range={DISTANCE_RANGE_M}
        scale={format.distanceUnitM}
      />
      <Text variant="caption">{t("correctDistanceHint")}</Text>
    </FormSheet>
  );
}
