import type { LiveMap, NamedRunner } from "@stomp/contract/live/schemas";
import { boundsAround, boundsOf, distanceM, type Bounds, type Position } from "@stomp/rules/geo";
import { liveLinesOf } from "@stomp/rules/live/liveTrack";
import type { MapLine, MapPin } from "../../device/streetMap";
import { trackLines } from "../../ui/map/trackLines";
import type { Colours } from "../../ui/theme";
import type { WatchedRun } from "./useLiveRun";

export const VIEW_MARGIN_M = 500;
/** Of a track's height, left free for the buttons that float over the map. */
const HEADROOM_FRACTION = 0.25;
/** On a fuller map the names would cover each other. */
const MAX_LABELLED_RUNNERS = 12;

export function drawRun(
  run: WatchedRun | null | undefined,
  colours: Colours,
): { lines: MapLine[]; pins: MapPin[] } {
  const position = run?.points.at(-1);
  if (!run || !position) return { lines: [], pins: [] };
  return {
    lines: trackLines("watched", liveLinesOf(run.points), colours.accent, 4),
    pins: [{ key: "watched", position, colour: colours.accent, label: run.athlete.name }],
  };
}

export function drawRunners({ runners, anonymous }: LiveMap, colours: Colours): MapPin[] {
  const hasLabels = runners.length <= MAX_LABELLED_RUNNERS;
  return [
    ...anonymous.map((position, index) => ({
      key: `anonymous-${index}`,
      position,
      colour: colours.grey,
    })),
    ...runners.map(({ activityId, athlete, position }) => ({
      key: activityId,
      position,
      colour: colours.orange,
      label: hasLabels ? athlete.name : undefined,
    })),
  ];
}

export function nearestRunner(runners: NamedRunner[], to: Position): NamedRunner | undefined {
  return [...runners].sort((a, b) => distanceM(a.position, to) - distanceM(b.position, to))[0];
}

export function viewOfTrack(points: Position[]): Bounds {
  const bounds = boundsOf(points, VIEW_MARGIN_M)!;
  return { ...bounds, north: bounds.north + (bounds.north - bounds.south) * HEADROOM_FRACTION };
}

export function viewAround(position: Position): Bounds {
  return boundsAround(position, 2 * VIEW_MARGIN_M);
}
