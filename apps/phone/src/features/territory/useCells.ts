import { bboxOf } from "@stomp/contract/territory/endpoints";
import type { Bounds } from "@stomp/rules/geo";
import type { BlockLevel } from "@stomp/rules/territory/blocks";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useLocalQuery, useSession } from "../../data/hooks";
import type { Session } from "../../data/session";
import type { MapShape } from "../../device/streetMap";
import { levelOfView } from "./areaShapes";
import { CELLS, fetchCells, readCellsIn, type Cells } from "./cellCache";
import { cellShapes } from "./cellShapes";
import { usePalette } from "./paint";

const FRESH_FOR_MS = 30_000;
const NO_CELLS: Cells = new Map();

type CellsInView = {
  cells: Cells;
  /** Unless null, the view is too wide for single cells, and each stands for its block. */
  blockLevel: BlockLevel | null;
  /** The server's cells could not be had. */
  isStale: boolean;
};

/** The cached cells at once, and the server's when they come. */
export function useCells(bounds: Bounds): CellsInView {
  const session = useSession();
  const bbox = bboxOf(bounds);
  const fetched = useQuery({
    queryKey: [CELLS, bbox],
    queryFn: () => fetchCells(session, bounds),
    staleTime: FRESH_FOR_MS,
    placeholderData: keepPreviousData,
  });
  const cached = useLocalQuery({
    key: [CELLS, bbox],
    topics: [CELLS],
    read: () => readCellsIn(session, bounds),
    keepsLastResult: true,
  });
  const isStale = fetched.isPaused || fetched.isError;
  if (fetched.data && !isStale) return { ...fetched.data, isStale };
  return { cells: cached.data ?? NO_CELLS, blockLevel: levelOfView(bounds), isStale };
}

export function useTerritoryShapes(bounds: Bounds): CellsInView & { shapes: MapShape[] } {
  const palette = usePalette();
  const { cells, blockLevel, isStale } = useCells(bounds);
  const shapes = useMemo(
    () => cellShapes(cells.values(), palette, blockLevel),
    [cells, palette, blockLevel],
  );
  return { cells, blockLevel, isStale, shapes };
}

/** For when the map is known to have changed. */
export function refetchCells({ queryClient }: Session): void {
  void queryClient.invalidateQueries({ queryKey: [CELLS] });
}
