import { activityXp, type ActivityXp } from "../progress/xp";
import type { Analysis } from "../recording/analyser";
import { linesOf } from "../recording/path";
import type { Cut, Track } from "../recording/track";
import type { CellMetres } from "../territory/cellMeter";
import type { OutcomeCounts } from "../territory/shares";
import { bestEffortsOf, type BestEffort } from "./bestEfforts";
import { flagsOf, type ActivityFlag } from "./flags";
import { encodeSketch } from "./sketch";
import { isGpsSport, type Source, type Sport } from "./sport";

export const ACTIVITY_STATUSES = ["saved", "flagged", "rejected"] as const;
export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];

/** Everything about an activity that follows from its track alone. */
export type Measures = {
  status: ActivityStatus;
  flags: ActivityFlag[];
  startAt: string;
  endAt: string;
  distanceM: number;
  movingS: number;
  pausedS: number;
  ascentM: number;
  /** Steps a minute. */
  avgCadence: number | null;
  pointCount: number;
  excludedCount: number;
  sketch: string[];
  bestEfforts: BestEffort[];
};

export function measuresOf(analysis: Analysis, sport: Sport): Measures {
  const { distanceM, movingS, pausedS, steps, exclusions } = analysis;
  const flags = flagsOf(analysis, sport);
  return {
    status: flags.length > 0 ? "flagged" : "saved",
    flags,
    startAt: new Date(analysis.startAtMs).toISOString(),
    endAt: new Date(analysis.endAtMs).toISOString(),
    distanceM: Math.round(distanceM),
    movingS,
    pausedS,
    ascentM: Math.round(analysis.ascentM),
    avgCadence:
      steps > 0 && movingS > 0
        ? Math.round((steps * 60) / Math.max(movingS, analysis.steppingS))
        : null,
    pointCount: analysis.acceptedCount + exclusions.length,
    excludedCount: exclusions.length,
    sketch: encodeSketch(linesOf(analysis.path), distanceM),
    bestEfforts: bestEffortsOf(analysis.path, sport),
  };
}

type Scorable = { status: ActivityStatus; sport: Sport; source: Source };

type Reviewable = Scorable & { cuts: readonly Cut[] };

/** No edit undoes a moderator's rejection. A clearing lasts until the sport, source or cuts change. */
export function statusAfterEdit(before: Reviewable, measured: Reviewable): ActivityStatus {
  const isSameEffort =
    before.sport === measured.sport &&
    before.source === measured.source &&
    JSON.stringify(before.cuts) === JSON.stringify(measured.cuts);
  return before.status === "rejected" || isSameEffort ? before.status : measured.status;
}

/** The metres that an activity puts on the map. */
export function territoryMetresOf(
  { status, sport, source }: Scorable,
  analysis: Analysis,
): CellMetres {
  const isOutdoors = isGpsSport(sport) && source !== "manual" && source !== "treadmill";
  return isOutdoors && status === "saved" ? analysis.cellMetres : new Map();
}

export function xpOf({ status, distanceM }: Measures, cells: OutcomeCounts): ActivityXp {
  return status === "saved" ? activityXp(distanceM, cells.captured) : activityXp(0, 0);
}

/** The track of an activity of which only the totals are known, such as a manual entry. */
export function trackOfTotals(totals: {
  startAtMs: number;
  durationS: number;
  distanceM: number;
}): Track {
  const { startAtMs, durationS, distanceM } = totals;
  const endAtMs = startAtMs + durationS * 1000;
  const fixes = [
    { atMs: startAtMs, measuredM: 0 },
    { atMs: endAtMs, measuredM: distanceM },
  ];
  return { startAtMs, endAtMs, autoPause: false, fixes, events: [] };
}
