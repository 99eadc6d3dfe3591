import type { ActivityDetails } from "@stomp/contract/activities/schemas";
import { stridePreference } from "@stomp/contract/recording/preferences";
import { isGpsSport } from "@stomp/rules/activities/sport";
import type { Fix, TrackEvent } from "@stomp/rules/recording/track";
import { strideTaughtBy } from "@stomp/rules/recording/treadmill";
import { createStore } from "zustand";
import { oneAtATime } from "../../data/oneAtATime";
import { perSession, type Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import { wordingOf } from "../../i18n/wording";
import type { RecordingPlan } from "../../navigation/routes/recording";
import { saveActivity } from "../activities/localActivities";
import { CELLS } from "../territory/cellCache";
import { newHeader } from "./newHeader";
import { progressOf, type Progress } from "./progress";
import { withReadings } from "./readings";
import { draftOf, Recording } from "./recording";
import { clearRecording, readFixes, storedHeader, type RecordingHeader } from "./recordingStore";
import { strapLinkOf } from "./strapLink";
import { recordingTexts } from "./texts";

const TICK_MS = 1000;

type RecorderState = {
  recording: Recording | null;
  /** The recording's header as a value of its own, since the recording changes in place. */
  header: RecordingHeader | null;
  progress: Progress | null;
};

const NOT_RECORDING: RecorderState = { recording: null, header: null, progress: null };

/** Every change goes to the database before anyone hears of it, so a restart finds what they saw. */
class Recorder {
  readonly state = createStore(() => NOT_RECORDING);
  private readonly inTurn = oneAtATime();
  private unsubscribe: Unsubscribe | null = null;

  constructor(private readonly session: Session) {}

  /** Hears each fix, each command and each second. `before` is null for a recording's first news. */
  follow(listener: (progress: Progress, before: Progress | null) => void): Unsubscribe {
    return this.state.subscribe(
      ({ progress }, earlier) => progress && listener(progress, earlier.progress),
    );
  }

  restore(): Promise<void> {
    return this.inTurn(async () => {
      const header = await storedHeader.read(this.session.db);
      // The system keeps tracking for an app that was ended during a countdown.
      if (!header) return this.session.device.location.stopTracking().catch(console.error);
      const recording = new Recording(header, await readFixes(this.session.db));
      if (!recording.isFinished) {
        recording.pauseIfAbandoned(this.nowMs());
        // The permission may be gone by now. The run screen then says that the GPS is silent.
        this.startTracking(recording.header).catch(() => {});
        this.startListening();
      }
      await this.commit(recording);
    });
  }

  /** Tracks ahead of `start`, since Android lets tracking begin only while the app is on screen. */
  warmUp(plan: RecordingPlan): Unsubscribe {
    // A failure shows when `start` meets it again.
    this.inTurn(() => this.startTracking(plan)).catch(() => {});
    const stopUnlessStarted = async () => {
      if (!this.state.getState().recording) await this.session.device.location.stopTracking();
    };
    return () => void this.inTurn(stopUnlessStarted);
  }

  /** The permissions must have been given: screens start through `useStartRecording`. */
  start(plan: RecordingPlan): Promise<void> {
    return this.inTurn(async () => {
      if (this.state.getState().recording) return;
      const recording = new Recording(newHeader(this.session, plan, this.nowMs()), []);
      await this.startTracking(recording.header);
      try {
        await this.session.db.transaction((sql) => storedHeader.write(sql, recording.header));
      } catch (error) {
        await this.session.device.location.stopTracking();
        throw error;
      }
      this.startListening();
      await this.sample(recording, recording.header.startAtMs);
      await this.commit(recording);
    });
  }

  addFixes(fixes: Fix[]): Promise<void> {
    return this.changeUnderWay((recording) => this.record(recording, fixes));
  }

  pause(): Promise<void> {
    return this.changeUnderWay((recording) => this.mark(recording, "pause"));
  }

  lap(): Promise<void> {
    return this.changeUnderWay((recording) => this.mark(recording, "lap"));
  }

  /** Ends a pause, or goes on with a finished recording. */
  resume(): Promise<void> {
    return this.change(async (recording) => {
      const { endAtMs, details } = recording.header;
      if (endAtMs !== null) {
        await this.startTracking(recording.header);
        this.startListening();
        recording.addEvent("pause", endAtMs);
        // A trimmed end or a corrected distance would be wrong for the longer track.
        recording.update({
          endAtMs: null,
          correctedDistanceM: null,
          details: { ...details, cuts: [] },
        });
      }
      if (recording.analyser.statusAt(this.nowMs()) === "paused")
        await this.mark(recording, "resume");
    });
  }

  finish(): Promise<void> {
    return this.changeUnderWay(async (recording) => {
      const nowMs = recording.commandTimeMs(this.nowMs());
      await this.sample(recording, nowMs);
      // An athlete who paused first was already done by then.
      const lastEvent = recording.header.events.at(-1);
      await this.end(recording, lastEvent?.kind === "pause" ? lastEvent.atMs : nowMs);
    });
  }

  edit(changes: Partial<ActivityDetails>): Promise<void> {
    return this.change((recording) =>
      recording.update({ details: { ...recording.header.details, ...changes } }),
    );
  }

  correctDistance(correctedDistanceM: number): Promise<void> {
    return this.change(async (recording) => {
      const { steps } = recording.analyser.totalsAt(this.nowMs());
      const strideM = strideTaughtBy(correctedDistanceM, steps);
      if (strideM !== null) await this.session.preferences.set(stridePreference, strideM);
      recording.update({ correctedDistanceM });
    });
  }

  save(): Promise<void> {
    return this.close("saved", ({ header, fixes }) =>
      saveActivity(this.session, draftOf(header, fixes), clearRecording),
    );
  }

  discard(): Promise<void> {
    return this.close("discarded", () => this.session.db.transaction(clearRecording));
  }

  stopListening(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  private startListening(): void {
    const tick = () => this.changeUnderWay((recording) => this.sample(recording, this.nowMs()));
    const timer = setInterval(() => void tick(), TICK_MS);
    const releaseStrap = strapLinkOf(this.session).keepConnected();
    const stopFollowingCells = this.session.onChange((topics) => {
      if (topics.includes(CELLS)) this.state.getState().recording?.cells.markStale();
    });
    this.unsubscribe = () => {
      stopFollowingCells();
      clearInterval(timer);
      releaseStrap();
    };
  }

  private async startTracking({ sport }: RecordingPlan): Promise<void> {
    if (!isGpsSport(sport)) return;
    const t = recordingTexts[wordingOf(this.session).language];
    await this.session.device.location.startTracking({
      title: t("noticeTitle"),
      body: t("noticeBody"),
    });
  }

  private async mark(recording: Recording, kind: TrackEvent["kind"]): Promise<void> {
    const atMs = recording.commandTimeMs(this.nowMs());
    recording.addEvent(kind, atMs);
    await this.sample(recording, atMs);
  }

  /** No GPS delivers fixes indoors, so the recorder takes its own. */
  private async sample(recording: Recording, atMs: number): Promise<void> {
    if (recording.isIndoors) await this.record(recording, [{ atMs }]);
  }

  private async record(recording: Recording, fixes: Fix[]): Promise<void> {
    recording.addFixes(await withReadings(this.session, recording.header, fixes), this.nowMs());
    if (recording.isFull) await this.end(recording, this.nowMs());
  }

  private async end(recording: Recording, endAtMs: number): Promise<void> {
    await this.session.device.location.stopTracking();
    this.stopListening();
    recording.update({ endAtMs });
  }

  private change(work: (recording: Recording) => Promise<void> | void): Promise<void> {
    return this.inTurn(async () => {
      const { recording } = this.state.getState();
      if (!recording) return;
      await work(recording);
      await this.commit(recording);
    });
  }

  private changeUnderWay(work: (recording: Recording) => Promise<void>): Promise<void> {
    return this.change((recording) => (recording.isFinished ? undefined : work(recording)));
  }

  private async commit(recording: Recording): Promise<void> {
    // On a full disk the recording goes on in memory, and `isStored` has the screens say so.
    await recording.store(this.session.db).catch(() => {});
    await recording.cells.update(this.session);
    const nowMs = this.nowMs();
    const progress = progressOf(recording, nowMs, strapLinkOf(this.session).heartRateAt(nowMs));
    this.state.setState({ recording, header: recording.header, progress });
  }

  private async close(
    status: "saved" | "discarded",
    write: (recording: Recording) => Promise<void>,
  ): Promise<void> {
    await this.finish();
    await this.inTurn(async () => {
      const { recording, progress } = this.state.getState();
      if (!recording || !progress) return;
      await write(recording);
      this.state.setState({ progress: { ...progress, status } });
      this.state.setState(NOT_RECORDING);
    });
  }

  private nowMs(): number {
    return Math.round(this.session.device.clock.nowMs());
  }
}

export const recorderOf = perSession((session) => new Recorder(session));
