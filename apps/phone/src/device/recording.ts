import type { LocatedFix } from "@stomp/rules/recording/track";
import type { Unsubscribe } from "./base";

export type LocationAccess = "undecided" | "denied" | "foreground" | "always";

/** What Android shows in its notification while the app records. */
export type TrackingNotice = { title: string; body: string };

export interface Location {
  readAccess(): Promise<LocationAccess>;
  requestAccess(level: "foreground" | "always"): Promise<LocationAccess>;
  /** Fixes while the app is on screen, for showing where the athlete is. */
  watch(listener: (fix: LocatedFix) => void): Unsubscribe;
  /** Fixes with or without a screen, which go to the receiver until `stopTracking`. */
  startTracking(notice: TrackingNotice): Promise<void>;
  stopTracking(): Promise<void>;
  /** Called once, while the entry file loads. The system keeps the app awake until the receiver is done. */
  deliverTo(receiver: (fixes: LocatedFix[]) => Promise<void>): void;
}

export type RecordingDevice = { location: Location };
