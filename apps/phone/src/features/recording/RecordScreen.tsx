import {
  lastSportPreference,
  RECORDED_SPORTS,
  type RecordedSport,
} from "@stomp/contract/recording/preferences";
import { isGpsSport } from "@stomp/rules/activities/sport";
import { gpsQualityOf } from "@stomp/rules/recording/liveFigures";
import { useMutation } from "@tanstack/react-query";
import Play from "lucide-react-native/icons/play";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useStore } from "zustand";
import { usePreference } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { Button, IconButton } from "../../ui/Button";
import { BigFigure } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { FloatingBar, Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useNowMs } from "../../ui/useNow";
import { GpsPill } from "./GpsPill";
import { useLiveFix, type LiveFix } from "./liveFix";
import { LocationBanner } from "./LocationBanner";
import { isUnderWay } from "./progress";
import { IndoorPicture, OutdoorPicture } from "./RecordPictures";
import { SportPicker } from "./SportPicker";
import { StorageBanner } from "./StorageBanner";
import { recordingTexts } from "./texts";
import { isPrecise, useLocationAccess } from "./useLocation";
import { useProgress, useRecorder, useRecording } from "./useRecording";
import { useStartRecording } from "./useStartRecording";

const GPS_CHECK_MS = 5000;

export function RecordScreen() {
  const t = useTexts(recordingTexts);
  const navigation = useAppNavigation();
  const recording = useRecording();
  const liveFix = useLiveFix();
  const { access } = useLocationAccess();
  const choice = useSportChoice();
  const isOutdoors = isGpsSport(recording?.header.sport ?? choice.sport);
  return (
    <Screen layout="bare">
      <Column fills>{isOutdoors ? <OutdoorPicture liveFix={liveFix} /> : <IndoorPicture />}</Column>
      <FloatingBar>
        <Row>{isOutdoors && isPrecise(access) && <GpsStatus liveFix={liveFix} />}</Row>
        <IconButton
          icon={SlidersHorizontal}
          label={t("settings")}
          onPress={() => navigation.navigate("RunSettings")}
        />
      </FloatingBar>
      <Column style={{ padding: 16, paddingBottom: 36 }}>
        {recording ? <OpenRecording /> : <StartControls {...choice} />}
      </Column>
    </Screen>
  );
}

function GpsStatus({ liveFix }: { liveFix: LiveFix }) {
  const nowMs = useNowMs(GPS_CHECK_MS);
  const quality = useStore(liveFix, (fix) => gpsQualityOf(fix, fix ? nowMs - fix.atMs : 0));
  return <GpsPill quality={quality} />;
}

type SportChoice = {
  sports: readonly RecordedSport[];
  sport: RecordedSport;
  choose(sport: RecordedSport): void;
  remember(): void;
};

function useSportChoice(): SportChoice {
  const [lastSport, setLastSport] = usePreference(lastSportPreference);
  const [chosenSport, choose] = useState(lastSport);
  const isIndoorsOnly = useLocationAccess().access === "denied";
  return {
    sports: isIndoorsOnly ? ["treadmill"] : RECORDED_SPORTS,
    sport: isIndoorsOnly ? "treadmill" : chosenSport,
    choose,
    remember() {
      if (chosenSport !== lastSport) setLastSport(chosenSport);
    },
  };
}

function StartControls({ sports, sport, choose, remember }: SportChoice) {
  const t = useTexts(recordingTexts);
  const start = useStartRecording();

  function begin(): void {
    remember();
    start.mutate({ sport });
  }

  return (
    <>
      <LocationBanner />
      <Slot name="startCards" />
      <SportPicker sports={sports} value={sport} onChange={choose} />
      <Button icon={Play} label={t("start")} isBusy={start.isPending} onPress={begin} />
    </>
  );
}

function OpenRecording() {
  const t = useTexts(recordingTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const [recorder, progress] = [useRecorder(), useProgress()];
  const finish = useMutation({
    mutationFn: () => recorder.finish(),
    onSuccess: () => navigation.navigate("Summary"),
  });
  const resume = useMutation({
    mutationFn: () => recorder.resume(),
    onSuccess: () => navigation.navigate("Recording"),
  });
  if (!progress) return null;

  const isFinished = !isUnderWay(progress);
  return (
    <>
      <StorageBanner />
      <Text variant="heading">{t(isFinished ? "unsaved" : "inProgress")}</Text>
      <BigFigure value={format.distanceFigure(progress.distanceM)} unit={format.distanceUnit} />
      <Row>
        <Button
          flex={1}
          variant={isFinished ? "primary" : "secondary"}
          label={t("finish")}
          onPress={finish.mutate}
        />
        <Button
          flex={1}
          variant={isFinished ? "secondary" : "primary"}
          label={t("resume")}
          onPress={resume.mutate}
        />
      </Row>
    </>
  );
}
