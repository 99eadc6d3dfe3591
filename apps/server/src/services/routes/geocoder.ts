import type { Place } from "@stomp/contract/routes/places";
import type { Position } from "@stomp/rules/geo";
import * as z from "zod";

const TIMEOUT_MS = 5000;
const RESULT_COUNT = 6;

export interface Geocoder {
  /** The best matches first. Those close to `near` count as better. */
  search(query: string, near?: Position): Promise<Place[]>;
}

const part = z.string().nullable().default(null);

const photonFeature = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z.object({
    name: part,
    street: part,
    housenumber: part,
    postcode: part,
    city: part,
    state: part,
    country: part,
    countrycode: part,
  }),
});
const photonReply = z.object({ features: z.array(photonFeature) });

export function createPhotonGeocoder(baseUrl: string): Geocoder {
  return {
    async search(query, near) {
      // Photon refuses a language that its index lacks, and local names are what a parcel needs.
      const parameters = new URLSearchParams({
        q: query,
        limit: String(RESULT_COUNT),
        lang: "default",
        ...(near && { lat: String(near.lat), lon: String(near.lon) }),
      });
      const response = await fetch(`${baseUrl.replace(/\/$/, "")}/api?${parameters}`, {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`Photon answered ${response.status}.`);
      return photonReply.parse(await response.json()).features.flatMap(placesOf);
    },
  };
}

/** None for a feature with nothing to call it by. */
function placesOf({ geometry, properties }: z.infer<typeof photonFeature>): Place[] {
  const { housenumber: houseNumber, countrycode: countryCode, ...parts } = properties;
  const [lon, lat] = geometry.coordinates;
  const name = parts.name ?? [parts.street, houseNumber].filter(Boolean).join(" ");
  return name ? [{ ...parts, name, houseNumber, countryCode, position: { lat, lon } }] : [];
}
