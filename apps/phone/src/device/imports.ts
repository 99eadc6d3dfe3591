import type { Sport } from "@stomp/rules/activities/sport";
import type { Workout } from "@stomp/rules/imports/workout";
import type { LocatedFix } from "@stomp/rules/recording/track";
import type { Day } from "@stomp/rules/time";
import type { Unsubscribe } from "./base";

export type FileUpload = {
  url: string;
  headers: Record<string, string>;
  onProgress(fraction: number): void;
};

export type ChosenFile = {
  name: string;
  /** Posts the file straight from the disk, since an archive can be larger than the memory. */
  upload(request: FileUpload): Promise<Response>;
};

export interface Files {
  /** Empty if the athlete cancels. */
  pick(): Promise<ChosenFile[]>;
  /** "Open with". A file that came while nobody listened goes to the next listener. */
  onOpened(listener: (file: ChosenFile) => void): Unsubscribe;
}

/** What has changed since a cursor. Without a cursor, that is everything. */
export type HealthChanges<Item> = {
  items: Item[];
  deletedIds: string[];
  cursor: string | null;
  hasMore: boolean;
};

export type HealthWorkout = {
  id: string;
  origin: "otherApp" | "thisApp" | "typedIn";
  /** Android gives another app's route only after asking the athlete. */
  hasLockedRoute: boolean;
  workout: Workout;
};
export type HealthWeight = { id: string; atMs: number; kg: number };

export type OwnWorkout = {
  id: string;
  sport: Sport;
  startAtMs: number;
  endAtMs: number;
  distanceM: number;
  route: LocatedFix[];
};

/** What the athlete has not allowed reads as empty and is not written. */
export interface HealthStore {
  kind: "appleHealth" | "healthConnect";
  /** Call it before anything else. iOS does not tell whether reading was allowed. */
  requestAccess(): Promise<"asked" | "denied" | "unavailable">;
  readWorkouts(cursor: string | null): Promise<HealthChanges<HealthWorkout>>;
  /** The workout with its route, or null if the athlete declines. */
  unlockRoute(id: string): Promise<Workout | null>;
  readWeights(cursor: string | null): Promise<HealthChanges<HealthWeight>>;
  /** The store's own totals, in which phone and watch are not counted twice. `fromMs` is a midnight. */
  readDailySteps(period: {
    fromMs: number;
    toMs: number;
    timeZone: string;
  }): Promise<{ day: Day; steps: number }[]>;
  writeWorkout(workout: OwnWorkout): Promise<void>;
}

export type ImportsDevice = {
  files: Files;
  healthStore: HealthStore;
  /** Shows a watch maker's page, and gives the address that it returned to, or null if it was closed. */
  openConsentPage(url: string): Promise<string | null>;
};
