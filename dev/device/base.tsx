import type { BaseDevice, HapticKind, Question } from "@stomp/phone/src/device/base";
import { Button, Text } from "react-native";
import type { StandInTools } from "./standInTools";
import { createSwitch } from "./switch";

export type BaseStandIns = ReturnType<typeof createBaseStandIns>;

export function createBaseStandIns(tools: StandInTools) {
  const { serverUrl, clock, newId, openDatabase, connectivity, storage, present } = tools;
  const playedHaptics: HapticKind[] = [];

  const confirm = ({ title, message, confirmLabel, cancelLabel }: Question) =>
    present<boolean>((answer) => (
      <>
        <Text style={{ fontSize: 17, fontWeight: "600" }}>{title}</Text>
        {message && <Text>{message}</Text>}
        <Button title={confirmLabel} onPress={() => answer(true)} />
        <Button title={cancelLabel} color="grey" onPress={() => answer(false)} />
      </>
    ));

  const inform = (message: string) =>
    present<void>((close) => (
      <>
        <Text>{message}</Text>
        <Button title="OK" onPress={() => close()} />
      </>
    ));

  const standIns = {
    serverUrl,
    clock,
    newId,
    openDatabase,
    connectivity,
    foreground: createSwitch(true),
    async fetch(url: string, init?: RequestInit) {
      if (!connectivity.state.getState()) throw new TypeError("Network request failed");
      return tools.fetch(url, init);
    },
    secureStore: {
      read: async (key: string) => storage.getItem(key),
      write: async (key: string, value: string) => storage.setItem(key, value),
      remove: async (key: string) => storage.removeItem(key),
    },
    readLocale: () => ({ ...tools.locale }),
    dialogs: { confirm },
    haptics: { played: playedHaptics, play: (kind: HapticKind) => void playedHaptics.push(kind) },
    openSystemSettings: () =>
      inform("A phone opens its settings here. Use the controls beside the preview instead."),
    openWebPage: (url: string) => inform(`A phone opens ${url} here.`),
    legalDocuments: [],
    StreetMap: null,
  };
  return standIns satisfies BaseDevice;
}
