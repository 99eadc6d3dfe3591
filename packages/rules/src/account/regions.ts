// Regions: GeoNames, CC BY 4.0. Country names: Unicode CLDR. Time zones: IANA, public domain.
import countries from "./countries.data.json";

type CountryNames = (typeof countries)[number]["names"];

/** A state or province such as "PT.14", or a whole country that has none, such as "SG". */
export type Region = { code: string; name: string; countryNames: CountryNames };

export const REGIONS: Region[] = countries.flatMap(({ code, names, divisions }) => {
  if (divisions.length === 0) return { code, name: names.en, countryNames: names };
  return divisions.map(([division, name]) => ({
    code: `${code}.${division}`,
    name: name!,
    countryNames: names,
  }));
});

const regionsByCode = new Map(REGIONS.map((region) => [region.code, region]));

export function findRegion(code: string | null): Region | undefined {
  return code === null ? undefined : regionsByCode.get(code);
}

export const TIME_ZONES = countries.flatMap(({ names, timeZones }) =>
  timeZones.map((name) => ({ name, countryNames: names })),
);
