import type {
  BluetoothAccess,
  HeartRateStraps,
  StrapListener,
} from "@stomp/phone/src/device/recording";
import { createStore } from "zustand";

export function createFakeStraps() {
  const state = createStore<{ access: BluetoothAccess }>(() => ({ access: "granted" }));
  const listeners = new Set<StrapListener>();

  const straps: HeartRateStraps = {
    requestAccess: async () => state.getState().access,
    scan(onFound) {
      const timer = setInterval(() => onFound({ id: "chest-strap", name: "Chest strap" }), 200);
      return () => clearInterval(timer);
    },
    connect(_strapId, listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...straps,
    state,
    isConnected: () => listeners.size > 0,
    beat: (bpm: number) => listeners.forEach((listener) => listener.onHeartRate(bpm)),
    dropConnection(): void {
      const dropped = [...listeners];
      listeners.clear();
      for (const listener of dropped) listener.onLost();
    },
  };
}
