import { GPS_SPORTS, type Sport } from "@stomp/rules/activities/sport";
import { boundsAround } from "@stomp/rules/geo";
import { cellAt, cellCentre, type CellKey } from "@stomp/rules/territory/grid";
import type { LocatedFix } from "@stomp/rules/recording/track";
import { useMutation } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import Play from "lucide-react-native/icons/play";
import { useMemo, useState } from "react";
import { ScrollView } from "react-native";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { Button } from "../../ui/Button";
import { BigFigure } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { MapView } from "../../ui/map/MapView";
import { Pill } from "../../ui/Pill";
import { FloatingBar, Screen } from "../../ui/Screen";
import { EmptyState } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { useNowMs } from "../../ui/useNow";
import { SPORT_ICONS, sportTexts } from "../activities/sports";
import { cellShapes } from "../territory/cellShapes";
import { useCells } from "../territory/useCells";
import { GpsPill } from "./GpsPill";
import { LocationBanner } from "./LocationBanner";
import type { Recording } from "./recorder";
import { recordingTexts } from "./texts";
import { isGranted, useCurrentFix, useLocationAccess } from "./useLocation";
import { useRecorder, useRecording } from "./useRecording";

const VIEW_RADIUS_M = 800;
/** Fetched before the start, so that a run without signal still knows its rivals. */
const CACHED_RADIUS_M = 4000;

export function RecordScreen() {
  const t = useTexts(recordingTexts);
  const recording = useRecording();
  const fix = useCurrentFix();
  const location = useLocationAccess();
  return (
    <Screen layout="bare">
      <Column fills>
        {fix ? (
          <NearbyMap fix={fix} cellKey={cellAt(fix)} />
        ) : (
          <EmptyState icon={MapPin} title={t("ready")} body={t("readyBody")} />
        )}
      </Column>
      {location.isGranted && (
        <FloatingBar>
          <GpsPill fix={fix} />
        </FloatingBar>
      )}
      <Column style={{ padding: 16, paddingBottom: 36 }}>
        {recording ? <OpenRecording recording={recording} /> : <StartControls />}
      </Column>
    </Screen>
  );
}

function NearbyMap({ fix, cellKey }: { fix: LocatedFix; cellKey: CellKey }) {
  const { colours } = useTheme();
  const focus = useMemo(() => boundsAround(cellCentre(cellKey), VIEW_RADIUS_M), [cellKey]);
  const { cells } = useCells(boundsAround(cellCentre(cellKey), CACHED_RADIUS_M));
  const shapes = useMemo(() => cellShapes(cells.values(), colours), [cells, colours]);
  return (
    <MapView
      focus={focus}
      shapes={shapes}
      pins={[{ key: "here", position: fix, colour: colours.blue }]}
    />
  );
}

function StartControls() {
  const t = useTexts(recordingTexts);
  const sportName = useTexts(sportTexts);
  const navigation = useAppNavigation();
  const recorder = useRecorder();
  const location = useLocationAccess();
  const [sport, setSport] = useState<Sport>("run");
  const start = useMutation({
    async mutationFn() {
      if (!location.isGranted && !isGranted(await location.ask("foreground"))) return;
      await recorder.start(sport);
      navigation.navigate("Recording");
    },
  });

  if (location.access === "denied") return <LocationBanner />;
  return (
    <>
      <LocationBanner />
      <Slot name="startCards" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8 }}
      >
        {GPS_SPORTS.map((each) => (
          <Pill
            key={each}
            icon={SPORT_ICONS[each]}
            label={sportName(each)}
            isSelected={each === sport}
            onPress={() => setSport(each)}
          />
        ))}
      </ScrollView>
      <Button icon={Play} label={t("start")} isBusy={start.isPending} onPress={start.mutate} />
    </>
  );
}

function OpenRecording({ recording: { header, analyser } }: { recording: Recording }) {
  const t = useTexts(recordingTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const recorder = useRecorder();
  const { distanceM } = analyser.totalsAt(useNowMs(1000));
  const finish = useMutation({
    mutationFn: () => recorder.finish(),
    onSuccess: () => navigation.navigate("Summary"),
  });
  const isFinished = header.endAtMs !== null;

  return (
    <>
      <Text variant="heading">{t(isFinished ? "unsaved" : "inProgress")}</Text>
      <BigFigure value={format.distanceFigure(distanceM)} unit={format.distanceUnit} />
      <Row>
        <Button
          flex={1}
          variant={isFinished ? "primary" : "secondary"}
          label={t("finish")}
          onPress={finish.mutate}
        />
        {!isFinished && (
          <Button flex={2} label={t("resume")} onPress={() => navigation.navigate("Recording")} />
        )}
      </Row>
    </>
  );
}
