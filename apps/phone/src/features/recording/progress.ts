import type { RecordedSport } from "@stomp/contract/recording/preferences";
import type { RecordingStatus, Totals } from "@stomp/rules/recording/analyser";
import { gpsQualityOf, pointAt, type GpsQuality } from "@stomp/rules/recording/liveFigures";
import type { Split } from "@stomp/rules/recording/path";
import type { LocatedFix } from "@stomp/rules/recording/track";
import type { Attachments } from "./attachments";
import type { Recording } from "./recording";

type Lap = Split & { number: number };

/** A recording at one moment. Making it costs the same however long the recording is. */
export type Progress = Totals & {
  activityId: string;
  sport: RecordedSport;
  attachments: Attachments;
  /** A finished recording waits at the Summary, and may still go on. */
  status: RecordingStatus | "finished" | "saved" | "discarded";
  speedMps: number;
  /** Steps a minute. */
  cadence: number | null;
  heartRateBpm: number | null;
  /** The latest position that counts. */
  fix: LocatedFix | null;
  /** Null on a treadmill. */
  gps: GpsQuality | null;
  capturedCount: number;
  lap: Lap;
  /** False while the phone's storage refuses to take more. */
  isStored: boolean;
};

export function progressOf(
  recording: Recording,
  nowMs: number,
  heartRateBpm: number | null,
): Progress {
  const { header, analyser, latestFix } = recording;
  const totals = analyser.totalsAt(header.endAtMs ?? nowMs);
  const status = recording.isFinished ? "finished" : analyser.statusAt(nowMs);
  const waitedMs = nowMs - Math.max(latestFix?.atMs ?? 0, header.startAtMs);
  return {
    ...totals,
    ...(status === "moving" ? analyser.tempoAt(nowMs) : { speedMps: 0, cadence: null }),
    activityId: header.id,
    sport: header.sport,
    attachments: header.attachments,
    status,
    heartRateBpm,
    fix: analyser.path.at(-1)?.fix ?? null,
    gps: recording.isIndoors ? null : gpsQualityOf(latestFix, waitedMs),
    capturedCount: recording.cells.capturedCount,
    lap: currentLap(recording, totals),
    isStored: recording.isStored,
  };
}

export function isUnderWay({ status }: Progress): boolean {
  return status === "moving" || status === "autoPaused" || status === "paused";
}

function currentLap({ header, analyser }: Recording, { distanceM, movingS }: Totals): Lap {
  const marks = header.events.filter(({ kind }) => kind === "lap");
  const lastMark = marks.at(-1);
  const start = lastMark && pointAt(analyser.measuredPath, lastMark.atMs);
  return {
    number: marks.length + 1,
    distanceM: distanceM - (start?.distanceM ?? 0),
    movingS: Math.max(0, movingS - (start?.movingMs ?? 0) / 1000),
  };
}
