import { oc } from "@orpc/contract";
import type { Bounds } from "@stomp/rules/geo";
import * as z from "zod";
import { appearance } from "../account/schemas";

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

const weight = z.int().describe("Metres times the days that they have left of 30");

const cell = z.object({
  key: z.int(),
  owner: z.enum(["you", "rival"]).nullable(),
  totalWeight: weight,
  ownWeight: weight,
  isPrivate: z.boolean(),
  rivals: z.array(z.object({ athlete: z.int().describe("An index into athletes"), weight })),
});

export const territoryEndpoints = {
  listCells: oc
    .route({ method: "GET", path: "/cells" })
    .input(z.object({ bbox }))
    .output(z.object({ cells: z.array(cell), athletes: z.array(appearance) })),
};
