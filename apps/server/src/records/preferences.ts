import {
  languagePreference,
  phoneLocalePreference,
  timeZonePreference,
  type Locale,
} from "@stomp/contract/account/preferences";
import type { Preference } from "@stomp/contract/sync/preference";
import type { Db } from "../db/database";
import { findRecord } from "./records";

export async function readPreference<Value>(
  db: Db,
  userId: string,
  preference: Preference<Value>,
): Promise<Value> {
  const record = await findRecord(db, { userId, kind: "preference", id: preference.name });
  return preference.read(record?.value);
}

export async function readLocale(db: Db, userId: string): Promise<Locale> {
  const phone = await readPreference(db, userId, phoneLocalePreference);
  return {
    language: (await readPreference(db, userId, languagePreference)) ?? phone.language,
    timeZone: (await readPreference(db, userId, timeZonePreference)) ?? phone.timeZone,
  };
}
