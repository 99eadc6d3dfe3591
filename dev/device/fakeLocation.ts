import type { Location, LocationAccess } from "@stomp/phone/src/device/recording";
import { hasPosition, type LocatedFix, type Track } from "@stomp/rules/recording/track";
import type { Clock } from "@stomp/rules/time";
import { createStore } from "zustand";

export type FakeTime = { clock: Clock; moveClockTo(atMs: number): Promise<void> };

type LocationState = {
  access: LocationAccess;
  /** What the athlete will answer when asked. */
  answer: LocationAccess;
  isTracking: boolean;
};

export type FakeLocation = ReturnType<typeof createFakeLocation>;

export function createFakeLocation({ clock, moveClockTo }: FakeTime) {
  const state = createStore<LocationState>(() => ({
    access: "undecided",
    answer: "always",
    isTracking: false,
  }));
  const watchers = new Set<(fix: LocatedFix) => void>();
  let receive: (fixes: LocatedFix[]) => Promise<void> = async () => {};

  async function deliver(fixes: LocatedFix[]): Promise<void> {
    const last = fixes.at(-1);
    if (!last) return;
    for (const watcher of watchers) watcher(last);
    if (state.getState().isTracking) await receive(fixes);
  }

  const location: Location = {
    readAccess: async () => state.getState().access,
    async requestAccess() {
      state.setState(({ access, answer }) => ({ access: access === "denied" ? access : answer }));
      return state.getState().access;
    },
    watch(listener) {
      watchers.add(listener);
      return () => watchers.delete(listener);
    },
    startTracking: async () => state.setState({ isTracking: true }),
    stopTracking: async () => state.setState({ isTracking: false }),
    deliverTo: (receiver) => (receive = receiver),
  };

  return {
    ...location,
    state,
    deliver,
    /** Travels a whole track at once, starting now. The clock moves on to its end. */
    async travel(track: Track): Promise<void> {
      const shiftMs = clock.nowMs() - track.startAtMs;
      await moveClockTo(track.endAtMs + shiftMs);
      await deliver(
        track.fixes.filter(hasPosition).map((fix) => ({ ...fix, atMs: fix.atMs + shiftMs })),
      );
    },
  };
}
