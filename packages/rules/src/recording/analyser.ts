import type { Sport } from "../activities/sport";
import { CellMeter, type CellMetres } from "../territory/cellMeter";
import { Climb } from "./climb";
import { FixFilter, type Exclusion } from "./fixFilter";
import { recentCadence, recentSpeedMps } from "./liveFigures";
import { Motion } from "./motion";
import { Odometer } from "./odometer";
import type { PathPoint } from "./path";
import { activeStretches, durationUntilMs, type Stretch } from "./timeline";
import { hasPosition } from "./track";
import type { Cut, Fix, LocatedFix, Track, TrackEvent } from "./track";

/** The way across a longer gap is unknown, so it wins no cells. */
export const MAX_CELL_STEP_M = 300;
/** A device's own distance is believed when it is this close to what its positions give. */
const MEASURED_TOLERANCE = 0.1;

export type AnalyserOptions = {
  sport: Sport;
  startAtMs: number;
  autoPause: boolean;
  cuts?: readonly Cut[];
};
export type RecordingStatus = "moving" | "autoPaused" | "paused";
export type Totals = {
  distanceM: number;
  movingS: number;
  pausedS: number;
  ascentM: number;
  steps: number;
};

export type Analysis = Totals & {
  /** The start and end that the cuts leave. */
  startAtMs: number;
  endAtMs: number;
  path: PathPoint[];
  cellMetres: CellMetres;
  /** On a steep climb, steps go on while the way made is too little to count as moving. */
  steppingS: number;
  acceptedCount: number;
  exclusions: Exclusion[];
  hasMockedFixes: boolean;
  /** The first and last accepted fix, before and after the cuts. */
  endpoints: LocatedFix[];
};

/**
 * The one place where fixes become totals and cells, a fix at a time at constant cost.
 * Add an event before the fixes that come after it.
 */
export class TrackAnalyser {
  private readonly events: TrackEvent[] = [];
  private stretches: Stretch[] = [];
  private stretchIndex = 0;
  /** The stretch of the line being drawn; -1 before the first fix. */
  private lineStretchIndex = -1;

  private readonly filter: FixFilter;
  private readonly motion: Motion;
  private readonly odometer = new Odometer();
  private readonly climb = new Climb();
  private readonly cellMeter = new CellMeter();

  private settled: PathPoint<LocatedFix> | null = null;
  private firstAccepted: LocatedFix | undefined;
  private lastAccepted: LocatedFix | undefined;
  private acceptedCount = 0;
  private hasMockedFixes = false;

  constructor(private readonly options: AnalyserOptions) {
    this.filter = new FixFilter(options.sport, this.accept.bind(this));
    this.motion = new Motion(options.autoPause, this.settle.bind(this));
    this.addEvents([]);
  }

  addEvents(events: readonly TrackEvent[]): void {
    this.events.push(...events);
    this.stretches = activeStretches(this.options.startAtMs, this.events, this.options.cuts ?? []);
  }

  /** Only while no fix after it has been added. */
  withdrawLastEvent(): void {
    this.events.pop();
    this.addEvents([]);
  }

  addFix(fix: Fix): void {
    // A phone's first fix is often an old one from its cache.
    if (fix.atMs < this.options.startAtMs) return;
    const isLocated = hasPosition(fix);
    if (!isLocated || fix.measuredM !== undefined || fix.steps !== undefined) {
      this.odometer.add(fix, this.stretchAt(fix.atMs));
    }
    if (isLocated) this.filter.add(fix);
  }

  get path(): readonly PathPoint<LocatedFix>[] {
    return this.motion.path;
  }

  /** How many of the path's points are final. Only those have been shared out among the cells. */
  get settledCount(): number {
    return this.motion.settledIndex + 1;
  }

  /** The path, or without positions the device's own measures. */
  get measuredPath(): readonly PathPoint[] {
    return this.motion.path.length > 0 ? this.motion.path : this.odometer.path;
  }

  get cellMetres(): CellMetres {
    return this.cellMeter.read();
  }

  statusAt(nowMs: number): RecordingStatus {
    const current = this.stretches.at(-1);
    if (current?.toMs !== Infinity) return "paused";
    const hasLine = this.stretches[this.lineStretchIndex] === current;
    return this.options.autoPause && hasLine && this.motion.isStandingAt(nowMs)
      ? "autoPaused"
      : "moving";
  }

  totalsAt(nowMs: number): Totals {
    const elapsedS = Math.round(durationUntilMs(this.uncutStretches(), nowMs) / 1000);
    const movingS = Math.min(elapsedS, Math.round(this.movingMsAt(nowMs) / 1000));
    return {
      distanceM: this.believesOdometer() ? this.odometer.distanceM : this.positionsDistanceM(),
      movingS,
      pausedS: elapsedS - movingS,
      ascentM: this.climb.ascentM,
      steps: this.odometer.steps,
    };
  }

  tempoAt(nowMs: number): { speedMps: number; cadence: number | null } {
    return {
      speedMps: recentSpeedMps(this.measuredPath, nowMs),
      cadence: recentCadence(this.odometer.path, nowMs),
    };
  }

  /** Ends the analysis. The analyser takes nothing more after this. */
  finish(endAtMs: number): Analysis {
    this.addEvents([{ kind: "pause", atMs: endAtMs }]);
    this.filter.finish();
    const totals = this.totalsAt(endAtMs);
    this.endLine(endAtMs);

    const kept = this.uncutStretches().filter(({ fromMs }) => fromMs < endAtMs);
    const { path } = this.motion;
    const endpoints = [this.firstAccepted, this.lastAccepted, path[0]?.fix, path.at(-1)?.fix];
    return {
      ...totals,
      startAtMs: kept[0]?.fromMs ?? endAtMs,
      endAtMs: Math.min(kept.at(-1)?.toMs ?? endAtMs, endAtMs),
      path: this.finalPath(),
      cellMetres: this.cellMetres,
      steppingS: this.odometer.steppingMs / 1000,
      acceptedCount: this.acceptedCount,
      exclusions: [...this.filter.exclusions.values()],
      hasMockedFixes: this.hasMockedFixes,
      endpoints: endpoints.filter((fix) => fix !== undefined),
    };
  }

  private accept(fix: LocatedFix, stepM: number | null): void {
    this.acceptedCount++;
    this.firstAccepted ??= fix;
    this.lastAccepted = fix;

    const stretch = this.stretchAt(fix.atMs);
    if (!stretch) return;
    if (fix.mocked) this.hasMockedFixes = true;

    const isSameStretch = this.stretchIndex === this.lineStretchIndex;
    if (isSameStretch && stepM !== null) return this.motion.extend(fix, stepM);
    this.endLine(fix.atMs);
    this.motion.begin(fix, isSameStretch ? 0 : fix.atMs - stretch.fromMs);
    this.lineStretchIndex = this.stretchIndex;
  }

  private settle(point: PathPoint<LocatedFix>): void {
    const { settled } = this;
    const { fix } = point;
    if (settled && point.isJoined) {
      const stepM = point.distanceM - settled.distanceM;
      if (stepM <= MAX_CELL_STEP_M) this.cellMeter.addStep(settled.fix, fix, stepM);
    } else {
      this.climb.restart();
    }
    const { altitudeM } = fix;
    if (altitudeM !== undefined) this.climb.add(altitudeM);
    this.settled = point;
  }

  private endLine(atMs: number): void {
    const stretch = this.stretches[this.lineStretchIndex];
    if (stretch) this.motion.end(Math.min(atMs, stretch.toMs));
  }

  /** Fixes come nearly in order, so the search starts where the last one ended. */
  private stretchAt(atMs: number): Stretch | null {
    const { stretches } = this;
    let index = this.stretchIndex;
    const latest = stretches[index];
    if (latest && latest.fromMs < atMs && atMs <= latest.toMs) return latest;

    while (index > 0 && stretches[index - 1]!.toMs >= atMs) index--;
    while (index < stretches.length - 1 && stretches[index]!.toMs < atMs) index++;
    this.stretchIndex = index;
    const stretch = stretches[index];
    return stretch && stretch.fromMs <= atMs && atMs <= stretch.toMs ? stretch : null;
  }

  private uncutStretches(): Stretch[] {
    return activeStretches(this.options.startAtMs, [], this.options.cuts ?? []);
  }

  private movingMsAt(nowMs: number): number {
    const stretch = this.stretches[this.lineStretchIndex];
    // Without positions nothing shows a standstill, so all active time is moving time.
    if (!stretch) return durationUntilMs(this.stretches, nowMs);
    return this.motion.movingMsAt(Math.min(nowMs, stretch.toMs));
  }

  private positionsDistanceM(): number {
    return this.motion.path.at(-1)?.distanceM ?? 0;
  }

  private believesOdometer(): boolean {
    if (this.motion.path.length === 0) return true;
    const positionsM = this.positionsDistanceM();
    return (
      positionsM > 0 &&
      Math.abs(this.odometer.distanceM - positionsM) <= positionsM * MEASURED_TOLERANCE
    );
  }

  private finalPath(): PathPoint[] {
    if (this.motion.path.length === 0) return this.odometer.path;
    if (!this.believesOdometer()) return this.motion.path;
    const scale = this.odometer.distanceM / this.positionsDistanceM();
    return this.motion.path.map((point) => ({ ...point, distanceM: point.distanceM * scale }));
  }
}

export function analyseTrack(track: Track, sport: Sport, cuts: readonly Cut[] = []): Analysis {
  const analyser = new TrackAnalyser({
    sport,
    startAtMs: track.startAtMs,
    autoPause: track.autoPause,
    cuts,
  });
  analyser.addEvents([...track.events, { kind: "pause", atMs: track.endAtMs }]);
  for (const fix of track.fixes) analyser.addFix(fix);
  return analyser.finish(track.endAtMs);
}
