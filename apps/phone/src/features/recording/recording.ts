import { TrackAnalyser } from "@stomp/rules/recording/analyser";
import {
  hasPosition,
  MAX_FIXES,
  type Fix,
  type LocatedFix,
  type TrackEvent,
} from "@stomp/rules/recording/track";
import { roundFix } from "@stomp/rules/recording/trackFormat";
import { withCorrectedDistance } from "@stomp/rules/recording/treadmill";
import { MINUTE_MS } from "@stomp/rules/time";
import type { LocalDb } from "../../device/localDb";
import type { ActivityDraft } from "../activities/estimate";
import { LiveCells } from "./liveCells";
import { storedHeader, storeFixes, type RecordingHeader } from "./recordingStore";

/** A backlog is written in parts, so that each try on a disk that is still full costs the same. */
const MAX_FIXES_PER_WRITE = 500;
/** A fix that is further ahead of the phone's clock has a wrong time. */
const MAX_GPS_LEAD_MS = 5000;
/** A recording whose app was dead for longer comes back paused, so the way home is not added. */
const ABANDONED_AFTER_MS = 60 * MINUTE_MS;

/** One recording in memory, which grows in place. It begins as what the database holds. */
export class Recording {
  readonly fixes: Fix[] = [];
  readonly analyser: TrackAnalyser;
  readonly cells: LiveCells;
  latestFix: LocatedFix | null = null;
  /** Not always the latest fix's time, since old batches may come again. */
  private furthestFixMs = 0;
  /** Set while the last event is a pause that only a silence suggested. */
  private abandonedAtMs: number | null = null;
  private stored: { header: RecordingHeader; fixCount: number };

  constructor(
    public header: RecordingHeader,
    storedFixes: Fix[],
  ) {
    const { sport, startAtMs, autoPause, events } = header;
    this.analyser = new TrackAnalyser({ sport, startAtMs, autoPause });
    this.analyser.addEvents(events);
    this.cells = new LiveCells(this.analyser);
    for (const fix of storedFixes) this.addFix(fix);
    this.stored = { header, fixCount: storedFixes.length };
  }

  get isFinished(): boolean {
    return this.header.endAtMs !== null;
  }

  get isIndoors(): boolean {
    return this.header.sport === "treadmill";
  }

  get isFull(): boolean {
    return this.fixes.length >= MAX_FIXES;
  }

  get isStored(): boolean {
    return this.stored.header === this.header && this.stored.fixCount === this.fixes.length;
  }

  /**
   * When a command given now counts. GPS time can be ahead of the phone's, and an event dated
   * before a fix that is already analysed would give other totals after a restart.
   */
  commandTimeMs(nowMs: number): number {
    const afterFixMs = (this.latestFix?.atMs ?? 0) + 1;
    return afterFixMs - nowMs <= MAX_GPS_LEAD_MS ? Math.max(nowMs, afterFixMs) : nowMs;
  }

  addFixes(fixes: Fix[], nowMs: number): void {
    for (const fix of fixes.slice(0, MAX_FIXES - this.fixes.length).map(roundFix)) {
      const wentOn = this.reviewAbandonment(fix.atMs);
      this.addFix(fix);
      if (wentOn) this.pauseIfAbandoned(nowMs);
    }
  }

  addEvent(kind: TrackEvent["kind"], atMs: number): void {
    this.update({ events: [...this.header.events, { kind, atMs }] });
    this.analyser.addEvents([{ kind, atMs }]);
    this.abandonedAtMs = null;
  }

  /** Indoors a long silence means nothing: the app sleeps while the steps are counted. */
  pauseIfAbandoned(nowMs: number): void {
    const { startAtMs, events } = this.header;
    const lastAliveMs = Math.max(startAtMs, this.furthestFixMs, events.at(-1)?.atMs ?? 0);
    if (this.isIndoors || nowMs - lastAliveMs <= ABANDONED_AFTER_MS) return;
    this.addEvent("pause", lastAliveMs);
    this.abandonedAtMs = lastAliveMs;
  }

  update(changes: Partial<RecordingHeader>): void {
    this.header = { ...this.header, ...changes };
  }

  /** Writes whatever the database lacks. After a failure, the next call takes up the rest. */
  async store(db: LocalDb): Promise<void> {
    while (!this.isStored) {
      const { header, stored } = this;
      const fixes = this.fixes.slice(stored.fixCount, stored.fixCount + MAX_FIXES_PER_WRITE);
      await db.transaction(async (sql) => {
        if (header !== stored.header) await storedHeader.write(sql, header);
        await storeFixes(sql, fixes);
      });
      this.stored = { header, fixCount: stored.fixCount + fixes.length };
    }
  }

  private addFix(fix: Fix): void {
    this.fixes.push(fix);
    this.analyser.addFix(fix);
    this.furthestFixMs = Math.max(this.furthestFixMs, fix.atMs);
    if (hasPosition(fix)) this.latestFix = fix;
  }

  /**
   * The system may have kept fixes for the dead app. If the next one's own time shows that there
   * was no long silence, the pause is withdrawn, and the answer is true.
   */
  private reviewAbandonment(fixAtMs: number): boolean {
    const { abandonedAtMs } = this;
    if (abandonedAtMs === null || fixAtMs <= abandonedAtMs) return false;
    this.abandonedAtMs = null;
    if (fixAtMs - abandonedAtMs > ABANDONED_AFTER_MS) return false;
    this.update({ events: this.header.events.slice(0, -1) });
    this.analyser.withdrawLastEvent();
    return true;
  }
}

export function draftOf(header: RecordingHeader, fixes: Fix[]): ActivityDraft {
  const { id, timeZone, details, startAtMs, endAtMs, autoPause, events, correctedDistanceM } =
    header;
  if (endAtMs === null) throw new Error("The recording has not been finished.");
  const track = { startAtMs, endAtMs, autoPause, events, fixes };
  return {
    id,
    timeZone,
    details,
    source: header.sport === "treadmill" ? "treadmill" : "gps",
    track: correctedDistanceM === null ? track : withCorrectedDistance(track, correctedDistanceM),
  };
}
