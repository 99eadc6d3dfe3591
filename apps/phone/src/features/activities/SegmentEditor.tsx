import { analyseTrack } from "@stomp/rules/recording/analyser";
import { linesOf } from "@stomp/rules/recording/path";
import type { Track } from "@stomp/rules/recording/track";
import { useMutation } from "@tanstack/react-query";
import Undo from "lucide-react-native/icons/undo-2";
import { useMemo } from "react";
import { useFormat, useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useDiscardGuard } from "../../ui/feedback";
import { Stat, StatRow } from "../../ui/figures";
import { HeroMap } from "../../ui/map/HeroMap";
import { trackLines } from "../../ui/map/trackLines";
import { Pill } from "../../ui/Pill";
import { RangeSlider } from "../../ui/RangeSlider";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { focusOnTrack } from "./ActivityMap";
import type { DetailsEditorProps } from "./DetailsForm";
import { useTempoLabel } from "./sports";
import { activityTexts } from "./texts";
import { useSegmentEdit } from "./useSegmentEdit";

const STEP_M = 50;

export function SegmentEditor({ track, details, onSave }: DetailsEditorProps & { track: Track }) {
  const t = useTexts(activityTexts);
  const format = useFormat();
  const { colours } = useTheme();
  const { sport } = details;
  const edit = useSegmentEdit(track, details);
  const { mode, selection, result } = edit;
  const leave = useDiscardGuard(edit.hasChanges);
  const save = useMutation({ mutationFn: () => onSave({ cuts: edit.cuts }), onSuccess: leave });

  const original = useMemo(() => {
    const lines = linesOf(analyseTrack(track, sport).path);
    return {
      focus: focusOnTrack(lines),
      lines: trackLines("original", lines, colours.grey, 2),
    };
  }, [track, sport, colours]);
  const keptLines = useMemo(
    () => trackLines("kept", linesOf(result.path), colours.accent, 4),
    [result, colours],
  );
  const [from, to] = [format.distance(selection.fromM), format.distance(selection.toM)];

  return (
    <Screen
      title={t("editTrack")}
      hero={
        original.focus && (
          <HeroMap focus={original.focus} lines={[...original.lines, ...keptLines]} />
        )
      }
      actions={
        edit.cuts.length > 0 && (
          <Pill icon={Undo} label={t("restore")} onPress={edit.restoreOriginal} />
        )
      }
      footer={
        <Button
          label={t("apply")}
          isDisabled={!edit.hasChanges || result.distanceM === 0}
          isBusy={save.isPending}
          onPress={save.mutate}
        />
      }
    >
      <Segmented
        options={
          [
            { value: "trim", label: t("trim") },
            { value: "remove", label: t("remove") },
          ] as const
        }
        value={mode}
        onChange={edit.changeMode}
      />
      <Card style={{ gap: 4 }}>
        <RangeSlider
          max={edit.lengthM}
          step={STEP_M}
          colour={mode === "trim" ? "accent" : "danger"}
          from={{
            value: selection.fromM,
            label: t("fromHandle"),
            spokenValue: from,
            onChange: (fromM) => edit.select({ ...selection, fromM }),
          }}
          to={{
            value: selection.toM,
            label: t("toHandle"),
            spokenValue: to,
            onChange: (toM) => edit.select({ ...selection, toM }),
          }}
        />
        <Text variant="caption" isCentred>
          {t(mode === "trim" ? "keeping" : "removing", { from, to })}
        </Text>
      </Card>
      <Card>
        <StatRow>
          <Stat value={format.distance(result.distanceM)} label={t("distance")} />
          <Stat value={format.duration(result.movingS)} label={t("moving")} />
          <Stat
            value={format.tempoFigure(result.distanceM / result.movingS, sport)}
            label={useTempoLabel(sport)}
          />
        </StatRow>
      </Card>
    </Screen>
  );
}
