import {
  lastSportPreference,
  RECORDED_SPORTS,
  type RecordedSport,
} from "@stomp/contract/recording/preferences";
import { boundsAround } from "@stomp/rules/geo";
import { cellAt, cellCentre, type CellKey } from "@stomp/rules/territory/grid";
import { gpsQualityOf } from "@stomp/rules/recording/liveFigures";
import { useMutation } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import Play from "lucide-react-native/icons/play";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useMemo, useState } from "react";
import { ScrollView } from "react-native";
import { useStore } from "zustand";
import { usePreference } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { Button, IconButton } from "../../ui/Button";
import { BigFigure } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { FloatingBar, Screen, useScreenInsets } from "../../ui/Screen";
import { EmptyState } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useNowMs } from "../../ui/useNow";
import { SPORT_ICONS } from "../activities/sports";
import { useTerritoryShapes } from "../territory/useCells";
import { GpsPill } from "./GpsPill";
import { HereMap } from "./HereMap";
import { useLiveFix, type LiveFix } from "./liveFix";
import { LocationBanner } from "./LocationBanner";
import { isUnderWay } from "./progress";
import { SportPicker } from "./SportPicker";
import { StorageBanner } from "./StorageBanner";
import { recordingTexts } from "./texts";
import { isPrecise, useLocationAccess } from "./useLocation";
import { useProgress, useRecorder, useRecording } from "./useRecording";
import { useStartRecording } from "./useStartRecording";

const VIEW_RADIUS_M = 800;
/** Fetched before the start, so that a run without signal still knows its rivals. */
const CACHED_RADIUS_M = 4000;

export function RecordScreen() {
  const t = useTexts(recordingTexts);
  const navigation = useAppNavigation();
  const recording = useRecording();
  const liveFix = useLiveFix();
  const cellKey = useStore(liveFix, (fix) => {
    const position = fix ?? recording?.latestFix;
    return position ? cellAt(position) : null;
  });
  const location = useLocationAccess();
  const { top } = useScreenInsets();
  const isIndoors = recording ? recording.isIndoors : location.access === "denied";
  return (
    <Screen layout="bare">
      <Column fills>
        {cellKey !== null ? (
          <NearbyMap liveFix={liveFix} cellKey={cellKey} />
        ) : (
          <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop: top }}>
            <EmptyState
              icon={isIndoors ? SPORT_ICONS.treadmill : MapPin}
              title={t("ready")}
              body={t(isIndoors ? "carryPhone" : "readyBody")}
            />
          </ScrollView>
        )}
      </Column>
      <FloatingBar>
        <Row>{isPrecise(location.access) && <GpsStatus liveFix={liveFix} />}</Row>
        <IconButton
          icon={SlidersHorizontal}
          label={t("settings")}
          onPress={() => navigation.navigate("RunSettings")}
        />
      </FloatingBar>
      <Column style={{ padding: 16, paddingBottom: 36 }}>
        {recording ? <OpenRecording /> : <StartControls />}
      </Column>
    </Screen>
  );
}

function GpsStatus({ liveFix }: { liveFix: LiveFix }) {
  const fix = useStore(liveFix);
  const nowMs = useNowMs(5000);
  return <GpsPill quality={gpsQualityOf(fix, fix ? nowMs - fix.atMs : 0)} />;
}

function NearbyMap({ liveFix, cellKey }: { liveFix: LiveFix; cellKey: CellKey }) {
  const focus = useMemo(() => boundsAround(cellCentre(cellKey), VIEW_RADIUS_M), [cellKey]);
  const { shapes } = useTerritoryShapes(boundsAround(cellCentre(cellKey), CACHED_RADIUS_M));
  return <HereMap liveFix={liveFix} focus={focus} shapes={shapes} />;
}

function StartControls() {
  const t = useTexts(recordingTexts);
  const start = useStartRecording();
  const [lastSport, rememberSport] = usePreference(lastSportPreference);
  const [chosenSport, setChosenSport] = useState(lastSport);
  const isIndoorsOnly = useLocationAccess().access === "denied";
  const sports: readonly RecordedSport[] = isIndoorsOnly ? ["treadmill"] : RECORDED_SPORTS;
  const sport = isIndoorsOnly ? "treadmill" : chosenSport;

  function begin(): void {
    if (chosenSport !== lastSport) rememberSport(chosenSport);
    start.mutate({ sport });
  }

  return (
    <>
      <LocationBanner />
      <Slot name="startCards" />
      <SportPicker sports={sports} value={sport} onChange={setChosenSport} />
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
