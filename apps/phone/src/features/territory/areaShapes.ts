import { boundsOf, type Bounds } from "@stomp/rules/geo";
import { groupBy } from "@stomp/rules/lists";
import {
  blockLevelFor,
  blockOfCell,
  FINEST_BLOCK_LEVEL,
  type BlockKey,
  type BlockLevel,
} from "@stomp/rules/territory/blocks";
import { cellCentre, spanInCells, type CellKey } from "@stomp/rules/territory/grid";
import { blockOutlinesOf, outlinesOf, type Outline } from "@stomp/rules/territory/outlines";
import type { MapShape } from "../../device/streetMap";
import type { Paint } from "./paint";

/** Each shape is a native view, and with many more than this a map stutters. */
export const MAX_SHAPES = 300;
/** In a wider view a cell is only a few points across. */
const MAX_DETAILED_SPAN_CELLS = 120;

/** Cells that look alike. The athlete's own win any block that they share with others. */
export type MapArea = { name: string; keys: CellKey[]; paint: Paint; isOwn?: boolean };

/** Null where the view is close enough for single cells. */
export function levelOfView(bounds: Bounds): BlockLevel | null {
  return spanInCells(bounds) > MAX_DETAILED_SPAN_CELLS ? blockLevelFor(bounds) : null;
}

export function boundsOfCells(keys: readonly CellKey[], marginM: number): Bounds | null {
  return boundsOf(keys.map(cellCentre), marginM);
}

/** Merges each area's neighbours into outlines, in ever coarser blocks until they are few enough. */
export function areaShapes(areas: MapArea[], level: BlockLevel | null = null): MapShape[] {
  const shapes = level === null ? exactShapes(areas) : blockShapes(areas, level);
  if (shapes.length <= MAX_SHAPES) return shapes;
  return areaShapes(areas, level === null ? FINEST_BLOCK_LEVEL : level - 1);
}

function exactShapes(areas: MapArea[]): MapShape[] {
  return areas.flatMap((area) => painted(area, outlinesOf(area.keys)));
}

function blockShapes(areas: MapArea[], level: BlockLevel): MapShape[] {
  const leaders = new Map<BlockKey, { area: MapArea; claim: number }>();
  for (const area of areas) {
    for (const [block, keys] of groupBy(area.keys, (key) => blockOfCell(key, level))) {
      const claim = area.isOwn ? Infinity : keys.length;
      if (claim >= (leaders.get(block)?.claim ?? 0)) leaders.set(block, { area, claim });
    }
  }
  const blocksByArea = groupBy(leaders.keys(), (block) => leaders.get(block)!.area);
  return areas.flatMap((area) =>
    painted(area, blockOutlinesOf(blocksByArea.get(area) ?? [], level)),
  );
}

function painted({ name, paint }: MapArea, outlines: Outline[]): MapShape[] {
  return outlines.map((outline) => ({ ...outline, ...paint, key: `${name}-${outline.key}` }));
}
