import type { Appearance } from "@stomp/contract/account/schemas";
import { boundsAround, type Bounds } from "@stomp/rules/geo";
import { groupBy } from "@stomp/rules/lists";
import { cellBounds, cellCentre, type CellKey } from "@stomp/rules/territory/grid";
import { outlinesOf } from "@stomp/rules/territory/outlines";
import { isPartialDomain } from "@stomp/rules/territory/shares";
import type { MapShape } from "../../device/streetMap";
import { withOpacity, type ColourName, type Colours } from "../../ui/theme";
import type { Cell } from "./cellCache";

const RIVAL_COLOURS = ["violet", "blue", "orange", "pink", "teal", "gold"] as const;
const PARTIAL_MARK_RADIUS_M = 30;

type Look = { group: string; colour: ColourName; opacity: number; isDashed?: boolean };

export function colourOfAthlete(athlete: Appearance): ColourName {
  if (athlete.kind === "anonymous") return "grey";
  return RIVAL_COLOURS[parseInt(athlete.id.slice(0, 6), 16) % RIVAL_COLOURS.length]!;
}

/** One outlined shape for each owner's neighbouring cells, and a mark where you have partial domain. */
export function cellShapes(cells: Iterable<Cell>, colours: Colours): MapShape[] {
  const all = [...cells];
  const areas = [...groupBy(all, (cell) => lookOf(cell).group).values()].flatMap((owned) => {
    const { group, colour, opacity, isDashed } = lookOf(owned[0]!);
    const paint = {
      stroke: colours[colour],
      fill: withOpacity(colours[colour], opacity),
      isDashed,
    };
    return outlinesOf(owned.map(({ key }) => key)).map((outline) => ({
      ...outline,
      ...paint,
      key: `${group}-${outline.key}`,
    }));
  });
  const marks = all.filter(hasPartialDomain).map(({ key }) => ({
    ...squareOf(boundsAround(cellCentre(key), PARTIAL_MARK_RADIUS_M)),
    key: `partial-${key}`,
    stroke: colours.accent,
    fill: colours.accent,
  }));
  return [...areas, ...marks];
}

export function selectionShape(key: CellKey, { text }: Colours): MapShape {
  return {
    ...squareOf(cellBounds(key)),
    key: `selected-${key}`,
    stroke: text,
    fill: withOpacity(text, 0.25),
  };
}

export function hasPartialDomain({ owner, isPrivate, ownWeight, totalWeight }: Cell): boolean {
  return owner !== "you" && !isPrivate && ownWeight > 0 && isPartialDomain(ownWeight, totalWeight);
}

function lookOf({ owner, isPrivate, rivals: [strongest] }: Cell): Look {
  if (isPrivate) return { group: "private", colour: "accent", opacity: 0.14, isDashed: true };
  if (owner === "you") return { group: "you", colour: "accent", opacity: 0.38 };
  if (owner === null || !strongest)
    return { group: "open", colour: "grey", opacity: 0.08, isDashed: true };
  const { athlete } = strongest;
  return {
    group: athlete.kind === "named" ? athlete.id : "anonymous",
    colour: colourOfAthlete(athlete),
    opacity: 0.25,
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
