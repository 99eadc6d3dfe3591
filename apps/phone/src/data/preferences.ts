import type { Preference } from "@stomp/contract/sync/preference";
import { createStore, type StoreApi } from "zustand";
import { listRecords, saveRecords, type RecordWriter } from "./records";

export type StoredPreferences = Record<string, unknown>;

/** Held in memory, since the theme, the language and the recorder need them without waiting. */
export type Preferences = {
  stored: StoreApi<StoredPreferences>;
  get<Value>(preference: Preference<Value>): Value;
  set<Value>(preference: Preference<Value>, value: Value): Promise<void>;
};

export async function loadPreferences(data: RecordWriter): Promise<Preferences> {
  const stored = createStore<StoredPreferences>(() => ({}));
  async function reload(): Promise<void> {
    const records = await listRecords(data.db, "preference");
    stored.setState(Object.fromEntries(records.map(({ id, body }) => [id, body.value])), true);
  }
  await reload();
  data.onChange((topics) => topics.includes("preference") && reload());

  return {
    stored,
    get: (preference) => preference.read(stored.getState()[preference.name]),
    set: ({ name }, value) =>
      saveRecords(data, [{ kind: "preference", id: name, body: { value } }]),
  };
}
