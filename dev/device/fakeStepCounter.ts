import type { StepAccess, StepCounter } from "@stomp/phone/src/device/recording";
import { sumOf } from "@stomp/rules/lists";
import { MINUTE_MS, type Clock } from "@stomp/rules/time";
import { createStore } from "zustand";

type StepState = {
  access: StepAccess;
  /** What the athlete will answer when asked. */
  answer: StepAccess;
  cadence: number;
};

export function createFakeStepCounter(clock: Clock) {
  const state = createStore<StepState>(() => ({
    access: "undecided",
    answer: "granted",
    cadence: 0,
  }));
  const walks: { fromMs: number; toMs: number; cadence: number }[] = [];
  const lumps: { atMs: number; steps: number }[] = [];

  function stepsUntil(atMs: number): number {
    const walked = sumOf(
      walks,
      ({ fromMs, toMs, cadence }) =>
        (Math.max(0, Math.min(toMs, atMs) - fromMs) * cadence) / MINUTE_MS,
    );
    return Math.round(walked) + sumOf(lumps, (lump) => (lump.atMs <= atMs ? lump.steps : 0));
  }

  const stepCounter: StepCounter = {
    readAccess: async () => state.getState().access,
    async requestAccess() {
      state.setState(({ access, answer }) => ({
        access: access === "undecided" ? answer : access,
      }));
      return state.getState().access;
    },
    countSteps: async (fromMs, toMs) =>
      state.getState().access === "granted" ? stepsUntil(toMs) - stepsUntil(fromMs) : null,
  };

  return {
    ...stepCounter,
    state,
    addSteps: (steps: number, atMs = clock.nowMs()) => void lumps.push({ atMs, steps }),
    /** The athlete takes this many steps a minute from now on. */
    setCadence(cadence: number): void {
      const current = walks.at(-1);
      if (current) current.toMs = clock.nowMs();
      walks.push({ fromMs: clock.nowMs(), toMs: Infinity, cadence });
      state.setState({ cadence });
    },
  };
}
