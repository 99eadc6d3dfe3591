import { useStore } from "zustand";
import { useSession } from "../../data/hooks";
import type { Progress } from "./progress";
import { recorderOf } from "./recorder";
import type { Recording } from "./recording";

export function useRecorder(): ReturnType<typeof recorderOf> {
  return recorderOf(useSession());
}

/** Changes only when a recording begins or is gone. */
export function useRecording(): Recording | null {
  return useStore(useRecorder().state, ({ recording }) => recording);
}

/** Changes every second. */
export function useProgress(): Progress | null {
  return useStore(useRecorder().state, ({ progress }) => progress);
}
