import { activityDetails, type ActivityDetails } from "@stomp/contract/activities/schemas";
import type { Sport } from "@stomp/rules/activities/sport";
import { TrackAnalyser } from "@stomp/rules/recording/analyser";
import type { Fix, TrackEvent } from "@stomp/rules/recording/track";
import { roundFix } from "@stomp/rules/recording/trackFormat";
import { createStore } from "zustand";
import { oneAtATime } from "../../data/oneAtATime";
import { perSession, type Session } from "../../data/session";
import { wordingOf } from "../../i18n/wording";
import type { ActivityDraft } from "../activities/estimate";
import { saveActivity } from "../activities/localActivities";
import {
  clearRecording,
  readFixes,
  storedHeader,
  storeFixes,
  type RecordingHeader,
} from "./recordingStore";
import { recordingTexts } from "./texts";

/** `fixes` and `analyser` grow in place, so a fix redraws nothing. Screens read them once a second. */
export type Recording = { header: RecordingHeader; fixes: Fix[]; analyser: TrackAnalyser };

/** Every change reaches the database before it counts, so a restart finds what the screen showed. */
class Recorder {
  readonly state = createStore<{ recording: Recording | null }>(() => ({ recording: null }));
  private readonly inTurn = oneAtATime();

  constructor(private readonly session: Session) {}

  restore(): Promise<void> {
    return this.inTurn(async () => {
      const header = await storedHeader.read(this.session.db);
      if (!header) return;
      this.load(header, await readFixes(this.session.db));
      // Android refuses this in the background, where tracking is already under way.
      if (header.endAtMs === null) this.startTracking().catch(() => {});
    });
  }

  start(sport: Sport): Promise<void> {
    return this.inTurn(async () => {
      if (this.state.getState().recording) return;
      await this.startTracking();
      const header = {
        id: this.session.device.newId(),
        timeZone: wordingOf(this.session).format.timeZone,
        details: activityDetails.parse({ sport }),
        autoPause: true,
        startAtMs: this.nowMs(),
        endAtMs: null,
        events: [],
      };
      await this.session.db.transaction((sql) => storedHeader.write(sql, header));
      this.load(header, []);
    });
  }

  addFixes(fixes: Fix[]): Promise<void> {
    return this.change(async (recording) => {
      if (recording.header.endAtMs !== null) return;
      const rounded = fixes.map(roundFix);
      await this.session.db.transaction((sql) => storeFixes(sql, rounded));
      for (const fix of rounded) {
        recording.fixes.push(fix);
        recording.analyser.addFix(fix);
      }
    });
  }

  addEvent(kind: TrackEvent["kind"]): Promise<void> {
    return this.change(async (recording) => {
      const event = { kind, atMs: this.nowMs() };
      await this.updateHeader(recording, { events: [...recording.header.events, event] });
      recording.analyser.addEvents([event]);
    });
  }

  finish(): Promise<void> {
    return this.change(async (recording) => {
      await this.updateHeader(recording, { endAtMs: recording.header.endAtMs ?? this.nowMs() });
      await this.session.device.location.stopTracking();
    });
  }

  edit(changes: Partial<ActivityDetails>): Promise<void> {
    return this.change((recording) =>
      this.updateHeader(recording, { details: { ...recording.header.details, ...changes } }),
    );
  }

  save(): Promise<void> {
    return this.change(async (recording) => {
      await saveActivity(this.session, draftOf(recording), clearRecording);
      this.state.setState({ recording: null });
    });
  }

  discard(): Promise<void> {
    return this.change(async () => {
      await this.session.db.transaction(clearRecording);
      this.state.setState({ recording: null });
      await this.session.device.location.stopTracking();
    });
  }

  private change(work: (recording: Recording) => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      const { recording } = this.state.getState();
      if (recording) await work(recording);
    });
  }

  private load(header: RecordingHeader, fixes: Fix[]): void {
    const analyser = new TrackAnalyser({
      sport: header.details.sport,
      startAtMs: header.startAtMs,
      autoPause: header.autoPause,
    });
    analyser.addEvents(header.events);
    for (const fix of fixes) analyser.addFix(fix);
    this.state.setState({ recording: { header, fixes, analyser } });
  }

  private async updateHeader(
    recording: Recording,
    changes: Partial<RecordingHeader>,
  ): Promise<void> {
    const header = { ...recording.header, ...changes };
    await this.session.db.transaction((sql) => storedHeader.write(sql, header));
    this.state.setState({ recording: { ...recording, header } });
  }

  private startTracking(): Promise<void> {
    const t = recordingTexts[wordingOf(this.session).language];
    return this.session.device.location.startTracking({
      title: t("noticeTitle"),
      body: t("noticeBody"),
    });
  }

  private nowMs(): number {
    return Math.round(this.session.device.clock.nowMs());
  }
}

export const recorderOf = perSession((session) => new Recorder(session));

export function draftOf({ header, fixes }: Recording): ActivityDraft {
  const { id, timeZone, details, startAtMs, endAtMs, autoPause, events } = header;
  if (endAtMs === null) throw new Error("The recording has not been finished.");
  return {
    id,
    timeZone,
    details,
    source: "gps",
    track: { startAtMs, endAtMs, autoPause, events, fixes },
  };
}
