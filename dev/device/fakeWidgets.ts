import type { LockScreenFace, WidgetName, WidgetTimeline } from "@stomp/phone/src/device/watch";
import { createStore } from "zustand";

export function createFakeWidgets() {
  const shown = createStore<Partial<Record<WidgetName, WidgetTimeline>>>(() => ({}));
  const unheardTaps: string[] = [];
  let listener: ((url: string) => void) | null = null;

  return {
    shown,
    show: async (name: WidgetName, timeline: WidgetTimeline) =>
      shown.setState({ [name]: timeline }),
    onOpened(newListener: (url: string) => void) {
      listener = newListener;
      for (const url of unheardTaps.splice(0)) newListener(url);
      return () => (listener = null);
    },
    tap(face: { url: string }) {
      if (listener) listener(face.url);
      else unheardTaps.push(face.url);
    },
  };
}

export function createFakeLockScreen() {
  const shown = createStore<LockScreenFace | null>(() => null);
  return {
    shown,
    show: async (face: LockScreenFace) => shown.setState(face, true),
    hide: async () => shown.setState(null, true),
  };
}
