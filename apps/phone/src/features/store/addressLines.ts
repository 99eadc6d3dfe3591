import type { Language } from "@stomp/contract/account/preferences";
import type { Address } from "@stomp/contract/store/schemas";
import { COUNTRIES } from "@stomp/rules/store/countries";

export function countryName(code: string, language: Language): string | undefined {
  return COUNTRIES.find((country) => country.code === code)?.names[language];
}

export function addressLines(
  { line1, line2, postcode, city, country }: Address,
  language: Language,
): string {
  return [line1, line2, `${postcode} ${city}, ${countryName(country, language)}`]
    .filter(Boolean)
    .join("\n");
}
