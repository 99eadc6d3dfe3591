import { boundsAround, type Bounds } from "@stomp/rules/geo";
import { groupBy } from "@stomp/rules/lists";
import type { BlockLevel } from "@stomp/rules/territory/blocks";
import { hasPartialDomain } from "@stomp/rules/territory/cellView";
import { cellBounds, cellCentre, type CellKey } from "@stomp/rules/territory/grid";
import type { MapShape } from "../../device/streetMap";
import type { Colours } from "../../ui/theme";
import { areaShapes, MAX_SHAPES, type MapArea } from "./areaShapes";
import type { Cell } from "./cellCache";
import { ownPaint, plainPaint, rivalPaint, type Paint, type Palette } from "./paint";

const PARTIAL_MARK_RADIUS_M = 30;
/** These are drawn last, in this order, so that they lie on top. */
const OWN_AREAS = ["private", "you"];

/** One outlined shape for each owner's neighbouring cells, and a mark where you have partial domain. */
export function cellShapes(
  cells: Iterable<Cell>,
  palette: Palette,
  level: BlockLevel | null = null,
): MapShape[] {
  const all = [...cells];
  const areas = [...groupBy(all, areaNameOf)]
    .map(([name, alike]): MapArea => ({
      name,
      keys: alike.map(({ key }) => key),
      paint: paintOf(alike[0]!, palette),
      isOwn: OWN_AREAS.includes(name),
    }))
    .sort((a, b) => OWN_AREAS.indexOf(a.name) - OWN_AREAS.indexOf(b.name));
  const marks =
    level === null ? all.filter(hasPartialDomain).map(({ key }) => partialMark(key, palette)) : [];
  return [...areaShapes(areas, level), ...marks].slice(0, MAX_SHAPES);
}

export function selectionShape(key: CellKey, { text }: Colours): MapShape {
  return { ...squareOf(cellBounds(key)), ...plainPaint(text, 0.25), key: `selected-${key}` };
}

function areaNameOf({ owner, isPrivate, rivals: [strongest] }: Cell): string {
  if (isPrivate) return "private";
  if (owner !== "rival") return owner ?? "open";
  return strongest?.athlete.kind === "named" ? strongest.athlete.id : "anonymous";
}

function paintOf({ owner, isPrivate, rivals: [strongest] }: Cell, palette: Palette): Paint {
  if (isPrivate) return { ...plainPaint(ownPaint(palette).stroke, 0.14), isDashed: true };
  if (owner === "you") return ownPaint(palette);
  if (owner === "rival" && strongest) return rivalPaint(strongest.athlete, palette);
  return { ...plainPaint(palette.grey, 0.08), isDashed: true };
}

function partialMark(key: CellKey, palette: Palette): MapShape {
  return {
    ...squareOf(boundsAround(cellCentre(key), PARTIAL_MARK_RADIUS_M)),
    ...plainPaint(ownPaint(palette).stroke, 1),
    key: `partial-${key}`,
  };
}

function squareOf({ west, south, east, north }: Bounds): Pick<MapShape, "ring" | "holes"> {
  return {
    holes: [],
    ring: [
      { lat: south, lon: west },
      { lat: south, lon: east },
      { lat: north, lon: east },
      { lat: north, lon: west },
    ],
  };
}
