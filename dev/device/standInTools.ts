import type { PhoneLocale } from "@stomp/phone/src/device/base";
import type { Device } from "@stomp/phone/src/device/device";
import type { ReactNode } from "react";
import { createStore } from "zustand";
import { createMovableClock } from "../movableClock";
import { createSwitch } from "./switch";

/** What differs between the places where the stand-ins run: a browser and Jest. */
export type Host = Pick<Device, "serverUrl" | "fetch" | "newId" | "openDatabase"> & {
  controlsUrl: string;
  WebSocket: typeof WebSocket;
  locale: PhoneLocale;
  /** Outlives a restart of the app. */
  storage: Pick<Storage, "getItem" | "setItem" | "removeItem">;
};

export type StandInTools = ReturnType<typeof createStandInTools>;

export function createStandInTools(host: Host) {
  const clock = createMovableClock();
  const systemDialog = createStore<{ content: ReactNode }>(() => ({ content: null }));

  /** Calls one of the dev server's controls, also while the phone is offline. */
  async function control<Reply>(path: string, body?: object): Promise<Reply> {
    const response = await host.fetch(
      host.controlsUrl + path,
      body && { method: "POST", body: JSON.stringify(body) },
    );
    if (!response.ok) throw new Error(`The control ${path} answered ${response.status}.`);
    return response.json();
  }

  return {
    ...host,
    clock,
    connectivity: createSwitch(true),
    systemDialog,
    control,

    /** The server's clock moves first, so that nothing made on the phone lies in its future. */
    async moveClockTo(atMs: number): Promise<void> {
      clock.advanceTo((await control<{ nowMs: number }>("/clock", { atMs })).nowMs);
    },

    /** Shows what the system would show over the app, until it gives its result. */
    present<Result>(render: (finish: (result: Result) => void) => ReactNode): Promise<Result> {
      return new Promise<Result>((resolve) =>
        systemDialog.setState({ content: render(resolve) }),
      ).finally(() => systemDialog.setState({ content: null }));
    },
  };
}
