import { boundsAround, type Position } from "@stomp/rules/geo";
import { linesOf } from "@stomp/rules/recording/path";
import { estimateCells } from "@stomp/rules/territory/cellView";
import { countOutcomes } from "@stomp/rules/territory/shares";
import Flag from "lucide-react-native/icons/flag";
import { useMemo, type ReactNode } from "react";
import { useTexts } from "../../i18n/wording";
import { Celebrate } from "../../ui/Celebrate";
import { Column, Row } from "../../ui/layout";
import { MapView } from "../../ui/map/MapView";
import { trackLines } from "../../ui/map/trackLines";
import { Pill } from "../../ui/Pill";
import { BackButton, FloatingBar } from "../../ui/Screen";
import { LoadingState } from "../../ui/states";
import { useTheme } from "../../ui/theme";
import { cellShapes } from "../territory/cellShapes";
import { useCells } from "../territory/useCells";
import { useActiveZones, withExpectedZones } from "../territory/zones";
import { GpsPill } from "./GpsPill";
import type { Recording } from "./recorder";
import { recordingTexts } from "./texts";

const VIEW_RADIUS_M = 650;
const CACHED_RADIUS_M = 2500;

type RunMapProps = { recording: Recording; nowMs: number };

export function RunMap({ recording, nowMs }: RunMapProps) {
  const { path } = recording.analyser;
  const [start, here] = [path[0]?.fix, path.at(-1)?.fix];
  const status = (
    <Row gap={8}>
      <BackButton isRaised />
      <GpsPill fix={recording.fixes.at(-1)} />
    </Row>
  );
  return (
    <Column fills>
      {start && here ? (
        <CaptureMap recording={recording} nowMs={nowMs} start={start} here={here} status={status} />
      ) : (
        <>
          <LoadingState />
          <FloatingBar>{status}</FloatingBar>
        </>
      )}
    </Column>
  );
}

function CaptureMap({
  recording: { analyser },
  nowMs,
  start,
  here,
  status,
}: RunMapProps & { start: Position; here: Position; status: ReactNode }) {
  const t = useTexts(recordingTexts);
  const { colours } = useTheme();
  const focus = useMemo(() => boundsAround(here, VIEW_RADIUS_M), [here]);
  const { cells } = useCells(boundsAround(coarse(here), CACHED_RADIUS_M));
  const zones = withExpectedZones(useActiveZones(), [start]);

  const estimates = estimateCells(
    { cellMetres: analyser.cellMetres, endAtMs: nowMs },
    { cells, zones },
    nowMs,
  );
  const count = countOutcomes(estimates.map(({ outcome }) => outcome)).captured;
  const shown = new Map(cells);
  for (const { cell } of estimates) shown.set(cell.key, cell);

  return (
    <>
      <MapView
        focus={focus}
        shapes={cellShapes(shown.values(), colours)}
        lines={trackLines("track", linesOf(analyser.path), colours.text)}
        pins={[{ key: "here", position: here, colour: colours.blue }]}
      />
      <FloatingBar>
        {status}
        <Celebrate count={count}>
          <Pill isStrong icon={Flag} label={t("captured", { count })} />
        </Celebrate>
      </FloatingBar>
    </>
  );
}

/** Rounded to about a kilometre, so that cells are fetched that often and not at every fix. */
function coarse({ lat, lon }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}
