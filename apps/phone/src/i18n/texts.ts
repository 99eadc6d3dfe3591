// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { LANGUAGES, type Language } from "@stomp/contract/account/preferences";
import { createInstance } from "i18next";

const i18next = createInstance();
// Texts go into native text views, where nothing is markup.
void i18next.init({
  lng: "en",
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** `name_one` and `name_other` are asked for as `name`, with a `count`. */
type KeyOf<Name> = Name extends `${infer Key}_${"one" | "other"}` ? Key : Name;

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

export type Texts<Key extends string> = Record<Language, Translate<Key>>;

/** Each text stands beside its translations, so a missing one fails the type check. */
export function defineTexts<Name extends string>(
  namespace: string,
  texts: Record<Name, Record<Language, string>>,
): Texts<KeyOf<Name>> {
  for (const language of LANGUAGES) {
    const bundle: Record<string, string> = {};
    for (const name in texts) {
      bundle[name] = texts[name][language];
      if (!name.endsWith("_other")) continue;
      // Both read like the plural: none, which the Portuguese rule makes singular, and whole millions.
      for (const form of ["zero", "many"])
        bundle[name.replace(/other$/, form)] = texts[name][language];
    }
    i18next.addResourceBundle(language, namespace, bundle);
  }
  const translateTo =
    (lng: Language): Translate<string> =>
    (key, values) =>
      i18next.t(key, { lng, ns: namespace, count: values?.count as number, replace: values });
  return { en: translateTo("en"), pt: translateTo("pt"), es: translateTo("es") };
}
