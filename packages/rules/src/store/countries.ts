// Country names: Unicode CLDR.
import countries from "../account/countries.data.json";

export const COUNTRIES = countries.map(({ code, names }) => ({ code, names }));
