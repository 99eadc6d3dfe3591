import { writeLine } from "@stomp/contract/watch/lines";
import type { WatchLink, WatchPairing, WatchReceiver } from "@stomp/phone/src/device/watch";
import { createStore } from "zustand";
import { FakeWatchApp } from "./fakeWatchApp";
import type { StandInTools } from "./standInTools";

/** The system's link: lines pass only while the watch is connected, and files wait for that. */
export function createFakeWatch(tools: StandInTools) {
  const pairing = createStore<WatchPairing>(() => "connected");
  const isConnected = () => pairing.getState() === "connected";
  const filesOnTheWay: string[] = [];
  let phone: WatchReceiver | null = null;

  async function sendToPhone(line: string): Promise<void> {
    if (isConnected()) await phone?.onLine(line);
  }

  async function transferToPhone(file: string): Promise<void> {
    filesOnTheWay.push(file);
    if (isConnected()) await phone?.onWorkout();
  }

  const app = new FakeWatchApp(tools, {
    send: (message) => sendToPhone(writeLine(message)),
    transfer: transferToPhone,
  });

  function sendToWatch(line: string): void {
    if (isConnected()) app.hear(line);
  }

  const link: WatchLink = {
    name: "Stand-in watch",
    readPairing: async () => pairing.getState(),
    send: sendToWatch,
    queue: sendToWatch,
    takeWorkouts: async () => (isConnected() ? filesOnTheWay.splice(0) : []),
    deliverTo: (receiver) => (phone = receiver),
  };

  return {
    ...link,
    app,
    pairing,
    sendToPhone,
    transferToPhone,
    setPairing(newPairing: WatchPairing): Promise<void> {
      pairing.setState(newPairing);
      if (!isConnected()) app.losePhone();
      return sendToPhone(writeLine({ type: "hello" }));
    },
  };
}
