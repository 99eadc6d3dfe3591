import * as z from "zod";
import { timeZone } from "../common";
import { definePreference } from "../sync/preference";

export const LANGUAGES = ["en", "pt", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

export const ACCENTS = ["lime", "sky", "violet", "coral", "amber"] as const;
export type Accent = (typeof ACCENTS)[number];

const locale = z.object({ language: z.enum(LANGUAGES), timeZone });
export type Locale = z.infer<typeof locale>;

// Null means "as the phone is set".
export const languagePreference = definePreference(
  "language",
  locale.shape.language.nullable(),
  null,
);
export const timeZonePreference = definePreference("timeZone", timeZone.nullable(), null);
export const distanceUnitPreference = definePreference(
  "distanceUnit",
  z.enum(["km", "mi"]).nullable(),
  null,
);
export const weightUnitPreference = definePreference(
  "weightUnit",
  z.enum(["kg", "lb"]).nullable(),
  null,
);

/** How the phone was last set, so that the server can follow it too. */
export const phoneLocalePreference = definePreference("phoneLocale", locale, {
  language: "en",
  timeZone: "UTC",
});

export const themePreference = definePreference(
  "theme",
  z.enum(["system", "light", "dark"]),
  "system",
);
export const accentPreference = definePreference("accent", z.enum(ACCENTS), "lime");
export const fontScalePreference = definePreference("fontScale", z.number().min(0.85).max(1.4), 1);
export const hapticsPreference = definePreference("haptics", z.boolean(), true);
