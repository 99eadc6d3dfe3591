import type { Place } from "@stomp/contract/routes/places";
import { moveBy } from "@stomp/rules/geo";
import { matcherOf } from "@stomp/rules/textSearch";
import type { Geocoder } from "@stomp/server/services/routes/geocoder";
import { TOWN_CENTRE } from "../../town/streets";

function townPlace(name: string, eastM: number, northM: number, parts: Partial<Place> = {}): Place {
  return {
    name,
    position: moveBy(TOWN_CENTRE, eastM, northM),
    street: null,
    houseNumber: null,
    postcode: "1050-001",
    city: "Lisbon",
    state: null,
    country: "Portugal",
    countryCode: "PT",
    ...parts,
  };
}

const PLACES = [
  townPlace("Town Square", 0, 0),
  townPlace("Riverside Park", 1500, -2600),
  townPlace("Hilltop Park", -2400, 1800),
  townPlace("Athletics Track", 2200, 2000, { street: "Stadium Road", houseNumber: "1" }),
  townPlace("Mill Street 12", -700, 400, { street: "Mill Street", houseNumber: "12" }),
  townPlace("Harbour Street 48", 600, -3100, { street: "Harbour Street", houseNumber: "48" }),
];

/** Knows a few made-up places of the demo town. */
export function createFakeGeocoder(): Geocoder {
  return {
    async search(query) {
      const matches = matcherOf(query);
      return PLACES.filter(({ name, city }) => matches(`${name} ${city}`));
    },
  };
}
