import { hasPosition, type LocatedFix, type Track } from "@stomp/rules/recording/track";
import { seededRandom } from "@stomp/rules/seededRandom";
import { createStore } from "zustand";
import { streetTrack } from "../town/streets";
import type { FakeLocation, FakeTime } from "./fakeLocation";

const TICK_MS = 500;
const BUILT_IN_RUN = { home: { x: -4, y: -3 }, lengthM: 5200, speedMps: 3.1, startAtMs: 0 };

export type GpsReplay = ReturnType<typeof startGpsReplay>;

/** A runner who waits at a track's start, and follows it while the app records. */
export function startGpsReplay(
  location: FakeLocation,
  { clock, moveClockTo }: FakeTime,
  speed: number,
) {
  const state = createStore(() => ({ speed, isStanding: false, fraction: 0 }));
  let fixes: LocatedFix[] = [];
  let index = 0;
  let trackNowMs = 0;
  let lastTickMs = clock.nowMs();

  function load(track: Track): void {
    const located = track.fixes.filter(hasPosition);
    if (located.length === 0) throw new Error("That track has no positions.");
    fixes = located;
    rewind();
  }

  function rewind(): void {
    index = 0;
    trackNowMs = fixes[0]!.atMs;
  }

  async function tick(): Promise<void> {
    const { isTracking } = location.state.getState();
    const { speed, isStanding } = state.getState();
    if (!isTracking) rewind();
    const isUnderWay = isTracking && index < fixes.length - 1;
    if (isUnderWay && speed > 1) await moveClockTo(clock.nowMs() + TICK_MS * (speed - 1));

    const nowMs = clock.nowMs();
    const due =
      isUnderWay && !isStanding ? advance(nowMs) : [{ ...fixes[index]!, atMs: nowMs, speedMps: 0 }];
    lastTickMs = nowMs;
    await location.deliver(due);
    state.setState({ fraction: index / Math.max(1, fixes.length - 1) });
  }

  function advance(nowMs: number): LocatedFix[] {
    trackNowMs += nowMs - lastTickMs;
    const due: LocatedFix[] = [];
    for (let next = fixes[index + 1]; next && next.atMs <= trackNowMs; next = fixes[++index + 1]) {
      due.push({ ...next, atMs: nowMs - (trackNowMs - next.atMs) });
    }
    return due;
  }

  const keepTicking = () =>
    void tick()
      .catch(console.warn)
      .then(() => setTimeout(keepTicking, TICK_MS));
  load(streetTrack(BUILT_IN_RUN, seededRandom(7)));
  keepTicking();
  return { state, load };
}
