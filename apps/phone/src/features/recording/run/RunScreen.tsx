import { useIsFocused } from "@react-navigation/native";
import { keepAwakePreference } from "@stomp/contract/recording/preferences";
import Flag from "lucide-react-native/icons/flag";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { usePreference } from "../../../data/hooks";
import { useDevice } from "../../../device/context";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Slot } from "../../../navigation/slots";
import { IconButton } from "../../../ui/Button";
import { Celebrate } from "../../../ui/Celebrate";
import { IconDisc } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";
import { Pill } from "../../../ui/Pill";
import { BackButton, FloatingBar, Screen } from "../../../ui/Screen";
import { Text } from "../../../ui/Text";
import { SCREEN_PADDING } from "../../../ui/theme";
import { SPORT_ICONS } from "../../activities/sports";
import { GpsPill } from "../GpsPill";
import type { Progress } from "../progress";
import type { Recording } from "../recording";
import { recordingTexts } from "../texts";
import { useHomeWhenGone } from "../useHomeWhenGone";
import { useProgress, useRecording, useStatus } from "../useRecording";
import { RunControls } from "./RunControls";
import { RunFigures } from "./RunFigures";
import { RunMap } from "./RunMap";
import { RunWarning } from "./RunWarning";

export function RunScreen({ navigation }: ScreenProps<"Recording">) {
  const [recording, status] = [useRecording(), useStatus()];
  const { keepAwake } = useDevice();
  const [staysAwake] = usePreference(keepAwakePreference);
  const [isLocked, setIsLocked] = useState(false);
  const isFocused = useIsFocused();
  const isFinished = status === "finished";

  useHomeWhenGone();
  useEffect(() => (staysAwake ? keepAwake() : undefined), [staysAwake, keepAwake]);
  useEffect(() => navigation.setOptions({ gestureEnabled: !isLocked }), [navigation, isLocked]);
  // The watch and the limit on points can finish a recording too.
  useEffect(() => {
    if (isFinished && isFocused) navigation.replace("Summary");
  }, [navigation, isFinished, isFocused]);

  if (!recording) return null;
  return (
    <Screen
      layout="bare"
      footer={
        <RunControls
          activityId={recording.header.id}
          isPaused={status === "paused"}
          isLocked={isLocked}
          onLock={setIsLocked}
        />
      }
    >
      <Column fills gap={0} style={{ pointerEvents: isLocked ? "none" : "auto" }}>
        <RunReadings recording={recording} />
      </Column>
    </Screen>
  );
}

/** The part that changes with each fix. */
function RunReadings({ recording }: { recording: Recording }) {
  const progress = useProgress();
  if (!progress) return null;
  return (
    <>
      <Column fills style={styles.picture}>
        {recording.isIndoors ? (
          <TreadmillPicture />
        ) : (
          <RunMap recording={recording} here={progress.fix} />
        )}
      </Column>
      <TopBar progress={progress} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <RunWarning progress={progress} />
        <Slot name="runCards" activityId={progress.activityId} />
        <RunFigures progress={progress} />
      </ScrollView>
    </>
  );
}

function TopBar({ progress: { gps, sport, capturedCount } }: { progress: Progress }) {
  const t = useTexts(recordingTexts);
  const navigation = useAppNavigation();
  return (
    <FloatingBar>
      <Row gap={6} fills wraps>
        <BackButton isRaised />
        {gps && <GpsPill quality={gps} />}
      </Row>
      <Row gap={6}>
        {gps && (
          <Celebrate count={capturedCount}>
            <Pill isStrong icon={Flag} label={t("captured", { count: capturedCount })} />
          </Celebrate>
        )}
        <IconButton
          icon={SlidersHorizontal}
          label={t("settings")}
          onPress={() => navigation.navigate("RunSettings", { sport })}
        />
      </Row>
    </FloatingBar>
  );
}

function TreadmillPicture() {
  const t = useTexts(recordingTexts);
  return (
    <Column fills align="center" justify="center" style={styles.treadmill}>
      <IconDisc icon={SPORT_ICONS.treadmill} colour="accent" size={72} />
      <Text variant="caption" isCentred>
        {t("carryPhone")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { minHeight: 170 },
  panel: { flexGrow: 0 },
  panelContent: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
  treadmill: { paddingTop: 64, paddingHorizontal: 48 },
});
