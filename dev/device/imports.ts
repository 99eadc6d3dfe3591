import { INTEGRATIONS_RETURN_URL } from "@stomp/contract/imports/schemas";
import type { ChosenFile, ImportsDevice } from "@stomp/phone/src/device/imports";
import { createElement } from "react";
import { createStore } from "zustand";
import type { BaseStandIns } from "./base";
import { createFakeHealthStore } from "./fakeHealthStore";
import { FilePicker } from "./FilePicker";
import type { StandInTools } from "./standInTools";

export function createImportsStandIns(tools: StandInTools, { fetch, dialogs }: BaseStandIns) {
  const stored = createStore<ChosenFile[]>(() => []);
  const listeners = new Set<(file: ChosenFile) => void>();

  const fileOf = (name: string, body: BodyInit): ChosenFile => ({
    name,
    upload: ({ url, headers }) => fetch(url, { method: "POST", headers, body }),
  });

  const standIns = {
    healthStore: createFakeHealthStore(tools.newId),
    files: {
      pick: () =>
        tools.present<ChosenFile[]>((onPick) => createElement(FilePicker, { stored, onPick })),
      onOpened(listener: (file: ChosenFile) => void) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      /** Puts a file on the phone, for the picker to offer. */
      add: (name: string, body: BodyInit) =>
        stored.setState([...stored.getState(), fileOf(name, body)], true),
      openWithApp: (name: string, body: BodyInit) =>
        listeners.forEach((listener) => listener(fileOf(name, body))),
    },
    async openConsentPage(url: string) {
      const question = {
        title: "Let Stomp read your activities?",
        confirmLabel: "Allow",
        cancelLabel: "Deny",
      };
      if (!(await dialogs.confirm(question)))
        return `${INTEGRATIONS_RETURN_URL}?error=access_denied`;
      const consent = await tools.control<Record<string, string>>("/providers/allow", { url });
      return `${INTEGRATIONS_RETURN_URL}?${new URLSearchParams(consent)}`;
    },
  };
  return standIns satisfies ImportsDevice;
}
