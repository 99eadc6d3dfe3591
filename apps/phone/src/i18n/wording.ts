import {
  distanceUnitPreference,
  languagePreference,
  LANGUAGES,
  timeZonePreference,
  weightUnitPreference,
  type Language,
} from "@stomp/contract/account/preferences";
import type { Preference } from "@stomp/contract/sync/preference";
import type { Clock } from "@stomp/rules/time";
import { createContext, use } from "react";
import type { StoredPreferences } from "../data/preferences";
import type { Session } from "../data/session";
import type { PhoneLocale } from "../device/base";
import { createFormat, type Format } from "./format";
import type { Texts, Translate } from "./texts";

const DEFAULT_LOCALE_TAGS = { en: "en-GB", pt: "pt-BR", es: "es-ES" };

export type Wording = { language: Language; format: Format };

export function languageOfPhone({ languageTags }: PhoneLocale): Language {
  return (
    languageTags.flatMap((tag) => LANGUAGES.filter((language) => isTagOf(language, tag)))[0] ?? "en"
  );
}

/** What the athlete chose, and for the rest what the phone is set to. */
export function createWording(
  phone: PhoneLocale,
  stored: StoredPreferences,
  clock: Clock,
): Wording {
  const chosen = <Value>({ name, read }: Preference<Value>) => read(stored[name]);
  const language = chosen(languagePreference) ?? languageOfPhone(phone);
  const format = createFormat(
    {
      localeTag:
        phone.languageTags.find((tag) => isTagOf(language, tag)) ?? DEFAULT_LOCALE_TAGS[language],
      timeZone: chosen(timeZonePreference) ?? phone.timeZone,
      distanceUnit: chosen(distanceUnitPreference) ?? (phone.usesMiles ? "mi" : "km"),
      weightUnit: chosen(weightUnitPreference) ?? (phone.usesPounds ? "lb" : "kg"),
    },
    clock,
  );
  return { language, format };
}

/** For code outside React, such as voice cues: `texts[wordingOf(session).language]("key")`. */
export function wordingOf({ device, preferences }: Session): Wording {
  return createWording(device.readLocale(), preferences.stored.getState(), device.clock);
}

export const WordingContext = createContext<Wording | null>(null);

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error("useWording was called outside the app.");
  return wording;
}

export function useTexts<Key extends string>(texts: Texts<Key>): Translate<Key> {
  return texts[useWording().language];
}

export function useFormat(): Format {
  return useWording().format;
}

function isTagOf(language: Language, tag: string): boolean {
  return tag.split("-")[0] === language;
}
