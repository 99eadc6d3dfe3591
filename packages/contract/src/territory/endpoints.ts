import { oc } from "@orpc/contract";
import type { Bounds } from "@stomp/rules/geo";
import { SKINS } from "@stomp/rules/progress/skins";
import * as z from "zod";
import { anonymousAthlete, namedAthlete } from "../account/schemas";
import { packedCell } from "./packedCell";

const longitude = z.number().min(-180).max(180);
const latitude = z.number().min(-90).max(90);

const bbox = z
  .string()
  .max(200)
  .describe("west,south,east,north in degrees")
  .transform((value) => value.split(",").map((part) => Number(part.trim() || NaN)))
  .pipe(z.tuple([longitude, latitude, longitude, latitude]))
  .transform(([west, south, east, north]): Bounds => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, "South must not be above north");

export function bboxOf({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].map((degrees) => degrees.toFixed(5)).join(",");
}

const rival = z.discriminatedUnion("kind", [
  anonymousAthlete,
  namedAthlete.extend({ skin: z.enum(SKINS).optional() }),
]);
export type Rival = z.infer<typeof rival>;

const blockLevel = z
  .int()
  .nullable()
  .describe("Null for exact cells. Else each cell stands for its Mercator tile of this zoom level");

/** Compiled, since a view has tens of thousands of numbers to check. */
const cells = z.compile(z.array(packedCell));

const viewport = z.object({ cells, athletes: z.array(rival), blockLevel });
export type Viewport = z.infer<typeof viewport>;

const ownTerritory = z.object({
  heldKeys: z.array(z.int()),
  fadingKeys: z.array(z.int()).describe("The held cells that decay would take within a week"),
});
export type OwnTerritory = z.infer<typeof ownTerritory>;

const visitedCells = z.object({ totalCount: z.int(), keys: z.array(z.int()), blockLevel });
export type VisitedCells = z.infer<typeof visitedCells>;

export const territoryEndpoints = {
  listCells: oc.route({ method: "GET", path: "/cells" }).input(z.object({ bbox })).output(viewport),
  getOwn: oc.route({ method: "GET", path: "/me/territory" }).output(ownTerritory),
  listVisited: oc
    .route({ method: "GET", path: "/me/territory/visited" })
    .input(z.object({ bbox }))
    .output(visitedCells),
};
