import { oc } from "@orpc/contract";
import * as z from "zod";
import { queryNumber, text } from "../common";

export const MIN_PLACE_QUERY_LENGTH = 3;
export const MAX_PLACE_QUERY_LENGTH = 120;

const addressPart = z.string().nullable();

const place = z.object({
  /** Its own name, or else its street and number. */
  name: z.string(),
  position: z.object({ lat: z.number(), lon: z.number() }),
  street: addressPart,
  houseNumber: addressPart,
  postcode: addressPart,
  city: addressPart,
  state: addressPart,
  country: addressPart,
  countryCode: addressPart.describe("ISO 3166-1 alpha-2, in capitals"),
});
export type Place = z.infer<typeof place>;

export const queryPosition = z.object({ lat: queryNumber(-89, 89), lon: queryNumber(-180, 180) });

export const placeEndpoints = {
  getPlaceSearch: oc
    .route({ method: "GET", path: "/places/availability" })
    .output(z.object({ isAvailable: z.boolean() })),
  searchPlaces: oc
    .route({ method: "GET", path: "/places" })
    .input(
      z.object({
        query: text(MAX_PLACE_QUERY_LENGTH).min(MIN_PLACE_QUERY_LENGTH),
        near: queryPosition.optional(),
      }),
    )
    .output(z.object({ places: z.array(place) })),
};
