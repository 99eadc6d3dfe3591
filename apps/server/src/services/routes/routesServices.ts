import * as z from "zod";
import { readOptionalVariables, type Environment } from "../../settings";
import { createPhotonGeocoder, type Geocoder } from "./geocoder";

export type RoutesServices = { geocoder: Geocoder | null };

export function createRoutesServices(environment: Environment): RoutesServices {
  const photon = readOptionalVariables(environment, {
    PHOTON_URL: z.url({ protocol: /^https?$/ }),
  });
  return { geocoder: photon && createPhotonGeocoder(photon.PHOTON_URL) };
}
