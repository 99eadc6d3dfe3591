import { focusManager } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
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

/** Changes every second, but not while the app is off screen, where drawing would only cost battery. */
export function useProgress(): Progress | null {
  return useOfProgress((progress) => progress);
}

export function useStatus(): Progress["status"] | undefined {
  return useOfProgress((progress) => progress?.status);
}

/** One part of the progress, for what should be drawn again only when that part changes. */
export function useOfProgress<Value>(select: (progress: Progress | null) => Value): Value {
  const { state } = useRecorder();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        state.subscribe(() => focusManager.isFocused() && notify()),
        focusManager.subscribe(notify),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [state],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState().progress));
}
