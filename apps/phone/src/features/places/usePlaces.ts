import { MIN_PLACE_QUERY_LENGTH, type Place } from "@stomp/contract/routes/places";
import type { Position } from "@stomp/rules/geo";
import { HOUR_MS } from "@stomp/rules/time";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../../data/hooks";
import { useSettledText } from "../../ui/useSettledText";

/** False where the operator has set up no geocoder. */
export function useCanSearchPlaces(): boolean {
  const options = useApi().routes.getPlaceSearch.queryOptions({ staleTime: HOUR_MS });
  return useQuery(options).data?.isAvailable ?? false;
}

/** Searches once the typing pauses. Null while the text is too short to search for. */
export function usePlaces(typed: string, near?: Position): UseQueryResult<Place[]> | null {
  const query = useSettledText(typed);
  const isLongEnough = Math.min(typed.length, query.length) >= MIN_PLACE_QUERY_LENGTH;
  const places = useQuery(
    useApi().routes.searchPlaces.queryOptions({
      input: { query, near },
      enabled: isLongEnough,
      staleTime: HOUR_MS,
      placeholderData: keepPreviousData,
      select: (reply) => reply.places,
    }),
  );
  return isLongEnough ? places : null;
}
