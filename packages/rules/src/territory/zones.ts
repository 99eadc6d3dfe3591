import { distanceM, moveBy, type Position } from "../geo";
import { cellAt, cellCentre, type CellKey } from "./grid";

export const ZONE_RADIUS_M = 400;
const MAX_CENTRE_SHIFT_M = 250;

export type Zone = Position & { radiusM: number };

/** Gives numbers from 0 up to, but not including, 1. */
export type Random = () => number;

export function isPrivateCell(key: CellKey, zones: readonly Zone[]): boolean {
  const centre = cellCentre(key);
  return zones.some((zone) => distanceM(zone, centre) <= zone.radiusM);
}

export function isPrivatePosition(position: Position, zones: readonly Zone[]): boolean {
  return isPrivateCell(cellAt(position), zones);
}

/** The zones to add so that every start and finish lies in a private cell. */
export function missingZones(
  endpoints: readonly Position[],
  zones: readonly Zone[],
  random: Random,
): Zone[] {
  const added: Zone[] = [];
  for (const endpoint of endpoints) {
    if (!isPrivatePosition(endpoint, [...zones, ...added])) added.push(zoneNear(endpoint, random));
  }
  return added;
}

/** A track for other eyes: the parts outside private cells, never joined across them. */
export function clipLines<Point extends Position>(
  lines: readonly Point[][],
  zones: readonly Zone[],
): Point[][] {
  const privacyByCell = new Map<CellKey, boolean>();
  const isPrivate = (point: Point) => {
    const key = cellAt(point);
    if (!privacyByCell.has(key)) privacyByCell.set(key, isPrivateCell(key, zones));
    return privacyByCell.get(key);
  };

  return lines.flatMap((line) => {
    const parts: Point[][] = [[]];
    for (const point of line) {
      const part = parts.at(-1)!;
      if (!isPrivate(point)) part.push(point);
      else if (part.length > 0) parts.push([]);
    }
    return parts.filter((part) => part.length > 1);
  });
}

/** The centre is moved at random, so that the zone's outline does not point at the door. */
function zoneNear(position: Position, random: Random): Zone {
  const shiftM = MAX_CENTRE_SHIFT_M * Math.sqrt(random());
  const angle = 2 * Math.PI * random();
  return {
    ...moveBy(position, shiftM * Math.cos(angle), shiftM * Math.sin(angle)),
    radiusM: ZONE_RADIUS_M,
  };
}
