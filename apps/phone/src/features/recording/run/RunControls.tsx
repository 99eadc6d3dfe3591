import { useMutation } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import Timer from "lucide-react-native/icons/timer";
import { useTexts } from "../../../i18n/wording";
import { Slot } from "../../../navigation/slots";
import { IconButton } from "../../../ui/Button";
import { useHaptics } from "../../../ui/feedback";
import { Row } from "../../../ui/layout";
import { RoundControl } from "../../../ui/RoundControl";
import { recordingTexts } from "../texts";
import { useRecorder } from "../useRecording";

const MAIN_CONTROL_SIZE = 80;

type RunControlsProps = {
  activityId: string;
  isPaused: boolean;
  isLocked: boolean;
  onLock(isLocked: boolean): void;
};

export function RunControls({ activityId, isPaused, isLocked, onLock }: RunControlsProps) {
  const t = useTexts(recordingTexts);
  const recorder = useRecorder();
  const playHaptic = useHaptics();
  const { mutate: command } = useMutation({
    mutationFn: (name: "pause" | "resume" | "lap" | "finish") => recorder[name](),
  });
  const toggle = isPaused ? "resume" : "pause";

  if (isLocked) {
    return (
      <Row style={{ minHeight: MAIN_CONTROL_SIZE }}>
        <RoundControl
          icon={Lock}
          label={t("holdToUnlock")}
          onPress={() => playHaptic("warning")}
          onLongPress={() => onLock(false)}
        />
      </Row>
    );
  }
  return (
    <Row gap={2}>
      <Row gap={0} fills>
        <RoundControl icon={Lock} label={t("lock")} onPress={() => onLock(true)} />
        <Slot name="runControls" activityId={activityId} />
      </Row>
      <IconButton
        variant="primary"
        size={MAIN_CONTROL_SIZE}
        icon={isPaused ? Play : Pause}
        label={t(toggle)}
        onPress={() => command(toggle)}
      />
      <Row gap={0} fills>
        <RoundControl
          icon={Timer}
          label={t("lap")}
          isDisabled={isPaused}
          onPress={() => command("lap")}
        />
        <RoundControl icon={Square} label={t("finish")} onPress={() => command("finish")} />
      </Row>
    </Row>
  );
}
