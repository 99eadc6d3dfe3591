import type { RecordedSport } from "@stomp/contract/recording/preferences";
import { readLine, writeLine } from "@stomp/contract/watch/lines";
import {
  HANDOVER_MS,
  hasPhoneFallenBehind,
  phoneMessage,
  type PhoneMessage,
  type WatchMessage,
  type WorkoutLine,
} from "@stomp/contract/watch/messages";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { hasPosition, type Track } from "@stomp/rules/recording/track";
import { createStore } from "zustand";
import type { StandInTools } from "./standInTools";

export type WatchFigures = Omit<Extract<PhoneMessage, { type: "recording" }>, "type">;
type Journal = { startAtMs: number; lines: WorkoutLine[]; figures: WatchFigures };
type PhoneLink = {
  send(message: WatchMessage): Promise<void>;
  transfer(file: string): Promise<void>;
};
type WatchState = {
  figures: WatchFigures | null;
  isFollowing: boolean;
  unconfirmed: { activityId: string; file: string }[];
  hapticCount: number;
};

/** Behaves as `Watch` does in the Wear OS and Apple Watch apps. */
export class FakeWatchApp {
  readonly state = createStore<WatchState>(() => ({
    figures: null,
    isFollowing: false,
    unconfirmed: [],
    hapticCount: 0,
  }));
  private journal: Journal | null = null;
  private phoneFigures: WatchFigures | null = null;
  private readonly files = new Map<string, string>();
  private userId: string | undefined;
  private pressedAtMs = 0;

  constructor(
    private readonly tools: StandInTools,
    private readonly phone: PhoneLink,
  ) {}

  start(sport: RecordedSport): Promise<void> {
    const [activityId, startAtMs] = [this.tools.newId(), this.timePress()];
    const totals = { movingS: 0, distanceM: 0, speedMps: 0, cells: 0 };
    this.journal = {
      startAtMs,
      lines: [{ type: "workout", activityId, sport, startAtMs, userId: this.userId }],
      figures: { activityId, sport, status: "moving", ...totals },
    };
    this.show();
    return this.phone.send({ type: "start", sport, sentAtMs: startAtMs });
  }

  async press(button: "pause" | "resume" | "finish"): Promise<void> {
    const atMs = this.timePress();
    if (this.phoneFigures) {
      const { activityId } = this.phoneFigures;
      return this.phone.send({ type: button, activityId, sentAtMs: atMs });
    }
    if (!this.journal) return;
    if (button === "finish") return this.deliver(this.journal);
    this.journal.lines.push({ type: "event", kind: button, atMs });
    this.journal.figures.status = button === "pause" ? "paused" : "moving";
    this.show();
  }

  beat(bpm: number): Promise<void> {
    return this.phone.send({ type: "heartRate", bpm, sentAtMs: this.nowMs() });
  }

  /** The watch's own GPS travels a whole track at once, starting now. The clock moves on to its end. */
  async travel(track: Track): Promise<void> {
    if (this.journal?.figures.status !== "moving") return;
    const { figures, lines } = this.journal;
    const { activityId, sport } = figures;
    const leg = analyseTrack(track, sport);
    figures.distanceM += leg.distanceM;
    figures.movingS += leg.movingS;
    figures.speedMps = figures.distanceM / figures.movingS;

    const shiftMs = this.nowMs() - track.startAtMs;
    await this.tools.moveClockTo(track.endAtMs + shiftMs);
    for (const { atMs, lat, lon } of track.fixes.filter(hasPosition)) {
      const fix = { atMs: Math.round(atMs + shiftMs), lat, lon };
      lines.push({ type: "sample", ...fix });
      await this.phone.send({ type: "position", activityId, sport, ...fix });
    }
    this.show();
  }

  hear(line: string): void {
    const message = readLine(phoneMessage, line);
    if (!message) throw new Error(`The watch cannot read "${line}".`);
    this.take(message);
    this.show();
  }

  /** A real watch concludes this from half a minute of silence. */
  losePhone(): void {
    this.phoneFigures = null;
    this.show();
  }

  private take(message: PhoneMessage): void {
    const { journal, phoneFigures } = this;
    switch (message.type) {
      case "athlete":
        this.userId = message.userId;
        return this.files.forEach((file) => void this.phone.transfer(file));
      case "idle":
        if (phoneFigures) this.journal = this.phoneFigures = null;
        return;
      case "recording": {
        const mayBegin = !journal || this.nowMs() - journal.startAtMs <= HANDOVER_MS;
        if (phoneFigures || mayBegin) this.phoneFigures = message;
        if (journal && hasPhoneFallenBehind(message.distanceM, journal.figures.distanceM))
          this.phoneFigures = null;
        return;
      }
      case "cells":
        if (journal?.figures.activityId === message.activityId)
          journal.figures.cells = message.cells;
        return;
      case "stored":
        this.files.delete(message.activityId);
    }
  }

  private deliver({ lines, figures }: Journal): Promise<void> {
    const file = lines.map((line) => `${writeLine(line)}\n`).join("");
    this.files.set(figures.activityId, file);
    this.journal = null;
    this.show();
    return this.phone.transfer(file);
  }

  private show(): void {
    const { figures: before, hapticCount } = this.state.getState();
    const figures = this.phoneFigures ?? this.journal?.figures ?? null;
    const isSameActivity = figures?.activityId === before?.activityId;
    const hasCaptured = isSameActivity && (figures?.cells ?? 0) > (before?.cells ?? 0);
    this.state.setState({
      figures: figures && { ...figures },
      isFollowing: this.phoneFigures !== null,
      unconfirmed: [...this.files].map(([activityId, file]) => ({ activityId, file })),
      hapticCount: hapticCount + Number(hasCaptured),
    });
  }

  /** A test can press twice in a millisecond, which no finger does. */
  private timePress(): number {
    this.pressedAtMs = Math.max(this.pressedAtMs + 1, this.nowMs());
    return this.pressedAtMs;
  }

  private nowMs(): number {
    return Math.round(this.tools.clock.nowMs());
  }
}
