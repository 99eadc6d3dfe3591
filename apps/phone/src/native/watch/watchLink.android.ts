import { requireNativeModule } from "expo";
import type { WatchLink, WatchPairing } from "../../device/watch";

/** Ours, in modules/wear-link. */
type WearLink = {
  readPairing(): Promise<WatchPairing>;
  send(line: string): Promise<void>;
  takeWorkouts(): Promise<string[]>;
  addListener(event: "onLine", listener: (event: { line: string }) => void): void;
  addListener(event: "onWorkout", listener: () => void): void;
};

const wearLink = requireNativeModule<WearLink>("WearLink");

function send(line: string): void {
  wearLink.send(line).catch(console.warn);
}

export const watchLink: WatchLink = {
  name: "Wear OS",
  readPairing: () => wearLink.readPairing(),
  send,
  // The Data Layer keeps no messages, but it wakes a watch app that is within reach.
  queue: send,
  takeWorkouts: () => wearLink.takeWorkouts(),
  deliverTo({ onLine, onWorkout }) {
    wearLink.addListener("onLine", ({ line }) => void onLine(line));
    wearLink.addListener("onWorkout", () => void onWorkout());
  },
};
