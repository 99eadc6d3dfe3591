import type { RecordingDevice } from "@stomp/phone/src/device/recording";
import { createStore } from "zustand";
import { createFakeLocation } from "./fakeLocation";
import { createFakeStepCounter } from "./fakeStepCounter";
import { createFakeStraps } from "./fakeStraps";
import type { StandInTools } from "./standInTools";

export function createRecordingStandIns(tools: StandInTools) {
  const spoken = createStore<string[]>(() => []);
  const isKeptAwake = createStore(() => false);
  const voice = {
    spoken,
    speak: async (text: string) => spoken.setState((earlier) => [...earlier, text], true),
  };
  const standIns = {
    location: createFakeLocation(tools),
    stepCounter: createFakeStepCounter(tools.clock),
    straps: createFakeStraps(),
    voice,
    isKeptAwake,
    keepAwake() {
      isKeptAwake.setState(true);
      return () => isKeptAwake.setState(false);
    },
  };
  return standIns satisfies RecordingDevice;
}
