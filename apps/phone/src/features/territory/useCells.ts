import { bboxOf } from "@stomp/contract/territory/endpoints";
import type { Bounds } from "@stomp/rules/geo";
import { useQuery } from "@tanstack/react-query";
import { useLocalQuery, useSession } from "../../data/hooks";
import type { Session } from "../../data/session";
import { CELLS, fetchCells, readCellsIn, type Cells } from "./cellCache";

const FRESH_FOR_MS = 30_000;
const NO_CELLS: Cells = new Map();

/** The cached cells at once, and the server's when they come. `isStale` says that they could not. */
export function useCells(bounds: Bounds): { cells: Cells; isStale: boolean } {
  const session = useSession();
  const bbox = bboxOf(bounds);
  const fetched = useQuery({
    queryKey: [CELLS, bbox],
    queryFn: () => fetchCells(session, bounds).then(() => null),
    staleTime: FRESH_FOR_MS,
  });
  const cached = useLocalQuery({
    key: [CELLS, bbox],
    topics: [CELLS],
    read: () => readCellsIn(session, bounds),
    keepsLastResult: true,
  });
  return { cells: cached.data ?? NO_CELLS, isStale: fetched.isPaused || fetched.isError };
}

/** For when the athlete's own doing has changed the map. */
export function refetchCells({ queryClient }: Session): void {
  void queryClient.invalidateQueries({ queryKey: [CELLS] });
}
