import type { Unsubscribe } from "./base";

export type WatchPairing = "unpaired" | "appMissing" | "installed" | "connected";

/** Carries the lines and files of the watch protocol. */
export interface WatchLink {
  name: string;
  readPairing(): Promise<WatchPairing>;
  /** The line is lost if the watch app is out of reach. */
  send(line: string): void;
  /** The line waits for the watch app, where the system can keep it. */
  queue(line: string): void;
  /** Removes the files that have arrived and gives their texts. The watch keeps its own copies. */
  takeWorkouts(): Promise<string[]>;
  /** Called once, while the entry file loads, since a watch can wake the app without a screen. */
  deliverTo(receiver: WatchReceiver): void;
}

export type WatchReceiver = {
  onLine(line: string): Promise<void>;
  onWorkout(): Promise<void>;
};

export type WidgetName = "today" | "territory";
export type WidgetColour = "accent" | "blue" | "orange" | "line";

/** Worded by the app, since a widget runs none of its code. iOS cannot store a null in it. */
export type WidgetFace = {
  url: string;
  title: string;
  figure: string;
  caption: string;
  footer: string;
  gauges: { label: string; fraction: number; colour: WidgetColour }[];
  /** A picture of cells, in rows from north to south. */
  grid: WidgetColour[][];
};

/** The present face, and those that follow while the app stays closed. */
export type WidgetTimeline = { now: WidgetFace; later: { fromMs: number; face: WidgetFace }[] };

export interface Widgets {
  show(name: WidgetName, timeline: WidgetTimeline): Promise<void>;
  /** Hears the address of a tapped widget or lock screen, also of the tap that started the app. */
  onOpened(listener: (url: string) => void): Unsubscribe;
}

export type LockScreenFace = {
  url: string;
  title: string;
  time: string;
  /** The instant from which the system counts the time by itself. Null during a pause. */
  countsFromMs: number | null;
  distance: string;
  tempo: string;
  cells: string;
};

/** A Live Activity on iOS and an ongoing notification on Android. Both outlive the app. */
export interface LockScreen {
  /** Updates the one that is showing, or else starts one. */
  show(face: LockScreenFace): Promise<void>;
  hide(): Promise<void>;
}

export type WatchDevice = { watch: WatchLink; widgets: Widgets; lockScreen: LockScreen };
