import { useMutation } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useState } from "react";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { IconButton } from "../../ui/Button";
import { useHaptics } from "../../ui/feedback";
import { Stat, StatRow } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { RoundControl } from "../../ui/RoundControl";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useNowMs } from "../../ui/useNow";
import { useTempoLabel } from "../activities/sports";
import type { Recording } from "./recorder";
import { RunMap } from "./RunMap";
import { recordingTexts } from "./texts";
import { useRecorder, useRecording } from "./useRecording";

const MAIN_CONTROL_SIZE = 84;

export function RunScreen() {
  const recording = useRecording();
  const nowMs = useNowMs(1000);
  const [isLocked, setIsLocked] = useState(false);
  if (!recording) return null;

  return (
    <Screen
      layout="bare"
      footer={<RunControls recording={recording} isLocked={isLocked} onLock={setIsLocked} />}
    >
      <Column fills style={{ pointerEvents: isLocked ? "none" : "auto" }}>
        <RunMap recording={recording} nowMs={nowMs} />
        <Column style={{ paddingHorizontal: 16, paddingBottom: 16 }}>
          <Slot name="runCards" activityId={recording.header.id} />
          <RunFigures recording={recording} nowMs={nowMs} />
        </Column>
      </Column>
    </Screen>
  );
}

function RunFigures({
  recording: { header, analyser },
  nowMs,
}: {
  recording: Recording;
  nowMs: number;
}) {
  const t = useTexts(recordingTexts);
  const format = useFormat();
  const { sport } = header.details;
  const { distanceM, movingS, ascentM } = analyser.totalsAt(nowMs);
  const status = analyser.statusAt(nowMs);
  return (
    <>
      {status !== "moving" && (
        <Text variant="strong" colour="orange" isCentred aria-live="polite">
          {t(status)}
        </Text>
      )}
      <Stat
        isCentred
        variant="numberGiant"
        value={format.distanceFigure(distanceM)}
        label={t(format.distanceUnit)}
      />
      <StatRow>
        <Stat
          isCentred
          variant="numberLarge"
          value={format.duration(movingS)}
          label={t("movingTime")}
        />
        <Stat
          isCentred
          variant="numberLarge"
          value={format.tempoFigure(distanceM / movingS, sport)}
          label={useTempoLabel(sport)}
        />
        <Stat
          isCentred
          variant="numberLarge"
          value={format.shortDistance(ascentM)}
          label={t("climb")}
        />
      </StatRow>
    </>
  );
}

function RunControls({
  recording: { header },
  isLocked,
  onLock,
}: {
  recording: Recording;
  isLocked: boolean;
  onLock(isLocked: boolean): void;
}) {
  const t = useTexts(recordingTexts);
  const navigation = useAppNavigation();
  const recorder = useRecorder();
  const playHaptic = useHaptics();
  const next =
    header.events.filter(({ kind }) => kind !== "lap").at(-1)?.kind === "pause"
      ? "resume"
      : "pause";
  const toggle = useMutation({
    mutationFn: () => recorder.addEvent(next),
    onSuccess: () => playHaptic("tap"),
  });
  const finish = useMutation({
    mutationFn: () => recorder.finish(),
    onSuccess() {
      playHaptic("success");
      navigation.replace("Summary");
    },
  });

  return (
    <Row gap={0} justify="space-evenly" style={{ minHeight: MAIN_CONTROL_SIZE }}>
      {isLocked ? (
        <RoundControl
          icon={Lock}
          label={t("holdToUnlock")}
          onPress={() => playHaptic("warning")}
          onLongPress={() => onLock(false)}
        />
      ) : (
        <>
          <RoundControl icon={Lock} label={t("lock")} onPress={() => onLock(true)} />
          <Slot name="runControls" activityId={header.id} />
          <IconButton
            variant="primary"
            size={MAIN_CONTROL_SIZE}
            icon={next === "pause" ? Pause : Play}
            label={t(next)}
            onPress={toggle.mutate}
          />
          <RoundControl icon={Square} label={t("finish")} onPress={finish.mutate} />
        </>
      )}
    </Row>
  );
}
