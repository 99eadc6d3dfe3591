import type { Position } from "@stomp/rules/geo";
import { MINUTE_MS } from "@stomp/rules/time";
import { ApiError, notFound } from "../../http/errors";
import { signedIn } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";

const SEARCHES: RateLimit = {
  name: "placeSearches",
  maxCount: 60,
  windowMs: MINUTE_MS,
  message: "At most 60 place searches a minute.",
};

export const placeHandlers = {
  getPlaceSearch: signedIn.routes.getPlaceSearch.handler(({ context }) => ({
    isAvailable: context.geocoder !== null,
  })),

  searchPlaces: signedIn.routes.searchPlaces.handler(
    async ({ input: { query, near }, context }) => {
      if (!context.geocoder) throw notFound("service");
      await spendAllowance(context, SEARCHES, context.userId);
      const places = await context.geocoder.search(query, near && blurred(near)).catch((error) => {
        throw new ApiError(502, "BAD_GATEWAY", "The place search did not answer.", error);
      });
      return { places };
    },
  ),
};

/** The geocoder may be someone else's, so it learns the town and not the street. */
function blurred({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(1)), lon: Number(lon.toFixed(1)) };
}
