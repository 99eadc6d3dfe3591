import type { CellView } from "@stomp/rules/territory/cellView";
import * as z from "zod";

const OWNERS = [null, "you", "rival"] as const;

/** A view has thousands of cells, and lists of numbers cost less to check and send than objects. */
export const packedCell = z
  .array(z.number())
  .describe(
    "Key, owner (0 nobody, 1 you, 2 the first rival), total weight, your weight, 1 if private to you, " +
      "then for each rival an index into athletes and a weight. " +
      "A weight is metres times the days that they have left of 30",
  );
type PackedCell = z.infer<typeof packedCell>;

export function packCell(cell: CellView<number>): PackedCell {
  const { key, owner, totalWeight, ownWeight, isPrivate } = cell;
  const packed = [key, OWNERS.indexOf(owner), totalWeight, ownWeight, Number(isPrivate)];
  for (const { athlete, weight } of cell.rivals) packed.push(athlete, weight);
  return packed;
}

export function unpackCell(packed: PackedCell): CellView<number> {
  const [key = 0, owner = 0, totalWeight = 0, ownWeight = 0, isPrivate, ...pairs] = packed;
  const rivals = [];
  for (let index = 0; index < pairs.length; index += 2)
    rivals.push({ athlete: pairs[index]!, weight: pairs[index + 1]! });
  return {
    key,
    owner: OWNERS[owner] ?? null,
    totalWeight,
    ownWeight,
    isPrivate: isPrivate === 1,
    rivals,
  };
}
