import type { Signal } from "@stomp/phone/src/device/base";
import { createStore, type StoreApi } from "zustand";

export type Switch = Signal & { state: StoreApi<boolean>; set(isOn: boolean): void };

export function createSwitch(isOn: boolean): Switch {
  const state = createStore(() => isOn);
  return {
    state,
    set: (isNowOn) => state.setState(isNowOn),
    subscribe(listener) {
      listener(state.getState());
      return state.subscribe((isNowOn) => listener(isNowOn));
    },
  };
}
