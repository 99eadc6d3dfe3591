import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import { keepAwakePreference, type RecordedSport } from "@stomp/contract/recording/preferences";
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
import { useHaptics } from "../../../ui/feedback";
import { Column, Row } from "../../../ui/layout";
import { Pill } from "../../../ui/Pill";
import { BackButton, FloatingBar, Screen } from "../../../ui/Screen";
import { SCREEN_PADDING, TOUCH_SIZE } from "../../../ui/theme";
import { SPORT_ICONS, sportTexts } from "../../activities/sports";
import { GpsPill } from "../GpsPill";
import { isUnderWay } from "../progress";
import type { Recording } from "../recording";
import { recordingTexts } from "../texts";
import { TreadmillPicture } from "../TreadmillPicture";
import { useHomeWhenGone } from "../useHomeWhenGone";
import { useOfProgress, useRecording, useStatus } from "../useRecording";
import { RunControls } from "./RunControls";
import { RunFigures } from "./RunFigures";
import { RunMap } from "./RunMap";
import { RunWarning } from "./RunWarning";

export function RunScreen({ navigation }: ScreenProps<"Recording">) {
  const [recording, status] = [useRecording(), useStatus()];
  const { keepAwake } = useDevice();
  const [staysAwake] = usePreference(keepAwakePreference);
  const [isLocked, setIsLocked] = useState(false);
  const playHaptic = useHaptics();
  const isFocused = useIsFocused();
  const isFinished = status === "finished";
  const isRunning = useOfProgress((progress) => progress !== null && isUnderWay(progress));

  useHomeWhenGone();
  useEffect(() => (staysAwake ? keepAwake() : undefined), [staysAwake, keepAwake]);
  useEffect(() => navigation.setOptions({ gestureEnabled: !isLocked }), [navigation, isLocked]);
  // The lock also holds against Android's back gesture, which a pocket can make.
  usePreventRemove(isLocked && isRunning, () => playHaptic("warning"));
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
        <TopBar sport={recording.header.sport} isLocked={isLocked} />
      </Column>
    </Screen>
  );
}

/** Each part follows the recorder by itself, so a fix draws again only the map and the figures. */
function RunReadings({ recording }: { recording: Recording }) {
  const { isIndoors, header } = recording;
  return (
    <>
      <Column fills style={styles.picture}>
        {isIndoors ? <TreadmillPicture /> : <RunMap recording={recording} />}
      </Column>
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <RunWarning isIndoors={isIndoors} />
        <Slot name="runCards" activityId={header.id} />
        <RunFigures />
      </ScrollView>
    </>
  );
}

function TopBar({ sport, isLocked }: { sport: RecordedSport; isLocked: boolean }) {
  const t = useTexts(recordingTexts);
  const sportName = useTexts(sportTexts);
  const navigation = useAppNavigation();
  const gps = useOfProgress((progress) => progress?.gps);
  const capturedCount = useOfProgress((progress) => progress?.capturedCount ?? 0);
  return (
    <FloatingBar>
      <Row gap={6} fills wraps style={styles.barSide}>
        {!isLocked && <BackButton isRaised />}
        {gps ? (
          <GpsPill quality={gps} />
        ) : (
          <Pill icon={SPORT_ICONS[sport]} iconColour="accent" label={sportName(sport)} />
        )}
      </Row>
      <Row gap={6} style={styles.barSide}>
        {gps && (
          <Celebrate count={capturedCount}>
            <Pill isStrong icon={Flag} label={t("captured", { count: capturedCount })} />
          </Celebrate>
        )}
        {!isLocked && (
          <IconButton
            icon={SlidersHorizontal}
            label={t("settings")}
            onPress={() => navigation.navigate("RunSettings", { sport })}
          />
        )}
      </Row>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  picture: { minHeight: 170 },
  barSide: { minHeight: TOUCH_SIZE, alignContent: "center" },
  panel: { flexGrow: 0 },
  panelContent: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
});
