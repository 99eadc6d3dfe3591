import { analyseTrack } from "../recording/analyser";
import { hasPosition, type Fix, type Track } from "../recording/track";

/** A total further than this from the device's own running count is a fault of the export. */
const TOTAL_TOLERANCE = 0.1;

type Readings = (number | undefined)[];
/** `statedM` is zero where the device states no total. */
type DeviceFacts = { statedM: number; isIndoors: boolean };

/**
 * Gives the fixes a measured distance that ends at the total which the device showed.
 * Whether that is believable beside the positions is for the analyser to judge.
 */
export function withDeviceDistance(track: Track, { statedM, isIndoors }: DeviceFacts): Track {
  const hasPositions = track.fixes.some(hasPosition);
  const counted = runningCount(track.fixes);
  const countedM = activeDistanceM(track, counted);

  if (countedM > 0) {
    // Calibrating a treadmill run changes its total by any amount, and not its samples.
    const mayDiffer = statedM > 0 && (isIndoors || !hasPositions);
    const agrees = Math.abs(statedM - countedM) <= countedM * TOTAL_TOLERANCE;
    return withReadings(track, counted, agrees || mayDiffer ? statedM / countedM : 1);
  }
  if (statedM > 0) {
    const progress = hasPositions && !isIndoors ? progressByPosition(track) : progressByTime(track);
    return withReadings(track, progress, statedM / (activeDistanceM(track, progress) || 1));
  }
  return isIndoors && hasPositions ? withReadings(track, progressByPosition(track), 1) : track;
}

/** Devices restart their count at a lap or a leg, and some write zero for "not known". */
function runningCount(fixes: readonly Fix[]): Readings {
  let totalM = 0;
  let lastM: number | undefined;
  return fixes.map(({ measuredM }) => {
    if (measuredM === undefined || (measuredM === 0 && lastM)) return undefined;
    totalM += Math.max(0, measuredM - (lastM ?? measuredM));
    lastM = measuredM;
    return totalM;
  });
}

function progressByPosition(track: Track): Readings {
  const { path } = analyseTrack(track, "cycle");
  const metresByTime = new Map(path.map(({ fix, distanceM }) => [fix.atMs, distanceM]));
  return track.fixes.map(({ atMs }) => metresByTime.get(atMs));
}

function progressByTime({ fixes, startAtMs }: Track): Readings {
  return fixes.map(({ atMs }) => (atMs - startAtMs) / 1000);
}

/** What the readings add up to while the timer runs. */
function activeDistanceM(track: Track, readings: Readings): number {
  const fixes = track.fixes.map(({ atMs }, index) => ({ atMs, measuredM: readings[index] }));
  return analyseTrack({ ...track, fixes, autoPause: false }, "other").distanceM;
}

function withReadings(track: Track, readings: Readings, scale: number): Track {
  const fixes = track.fixes.map((fix, index) => {
    const reading = readings[index];
    return { ...fix, measuredM: reading === undefined ? undefined : reading * scale };
  });
  return { ...track, fixes };
}
