import { decodeSketch } from "@stomp/rules/activities/sketch";
import { boundsAround, type Position } from "@stomp/rules/geo";
import { metresToTake } from "@stomp/rules/territory/cellView";
import { cellAt } from "@stomp/rules/territory/grid";
import Swords from "lucide-react-native/icons/swords";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Row } from "../../../ui/layout";
import { MapView } from "../../../ui/map/MapView";
import { trackLines } from "../../../ui/map/trackLines";
import { Pill } from "../../../ui/Pill";
import { LoadingState } from "../../../ui/states";
import { useTheme } from "../../../ui/theme";
import type { Cell } from "../../territory/cellCache";
import { cellShapes } from "../../territory/cellShapes";
import { usePalette } from "../../territory/paint";
import { useCells } from "../../territory/useCells";
import type { Recording } from "../recording";
import { useOfProgress } from "../useRecording";
import { cellsAround, trailOf } from "./runPicture";
import { runTexts } from "./texts";

const VIEW_RADIUS_M = 650;
const CACHED_RADIUS_M = 2500;
/** The hint is an estimate from cached cells, and a figure that changed at every step would flicker. */
const HINT_STEP_M = 10;

export function RunMap({ recording }: { recording: Recording }) {
  const position = useOfProgress((progress) => progress?.fix ?? recording.latestFix);
  return position ? <CaptureMap recording={recording} here={position} /> : <LoadingState />;
}

function CaptureMap({ recording, here }: { recording: Recording; here: Position }) {
  const { colours } = useTheme();
  const palette = usePalette();
  const { guideSketch } = recording.header;
  const focus = useMemo(() => boundsAround(here, VIEW_RADIUS_M), [here]);
  const guide = useMemo(
    () => trackLines("guide", decodeSketch(guideSketch), colours.blue, 6),
    [guideSketch, colours],
  );
  const cached = useCells(boundsAround(coarse(here), CACHED_RADIUS_M)).cells;
  const cellKey = cellAt(here);
  const { painted } = recording.cells;
  const shapes = useMemo(
    () => cellShapes(cellsAround(cellKey, painted, cached), palette),
    [cellKey, painted, cached, palette],
  );
  return (
    <>
      <MapView
        focus={focus}
        shapes={shapes}
        lines={[...guide, ...trackLines("track", trailOf(recording), colours.text)]}
        pins={[{ key: "here", position: here, colour: colours.blue }]}
      />
      <CellHint cell={recording.cells.find(cellKey)} />
    </>
  );
}

function CellHint({ cell }: { cell: Cell | undefined }) {
  const t = useTexts(runTexts);
  const format = useFormat();
  const neededM = cell && !cell.isPrivate ? metresToTake(cell) : 0;
  if (neededM === 0) return null;
  const distance = format.shortDistance(Math.ceil(neededM / HINT_STEP_M) * HINT_STEP_M);
  return (
    <Row justify="center" style={styles.hint}>
      <Pill icon={Swords} iconColour="orange" label={t("takesCell", { distance })} />
    </Row>
  );
}

/** Rounded to about a kilometre, so that cells are fetched that often and not at every fix. */
function coarse({ lat, lon }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

const styles = StyleSheet.create({
  hint: { position: "absolute", left: 0, right: 0, bottom: 12, pointerEvents: "none" },
});
