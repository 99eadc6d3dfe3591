import type { CellMetres } from "./cellMeter";
import type { CellKey } from "./grid";
import { isEnoughToOwn, isPartialDomain, metresToOwn, weightOf, type CellOutcome } from "./shares";
import { isPrivateCell, type Zone } from "./zones";

/** A cell as one athlete sees it. `Athlete` is whatever stands for a rival. */
export type CellView<Athlete> = {
  key: CellKey;
  /** A rival owner is the first of `rivals`. */
  owner: "you" | "rival" | null;
  totalWeight: number;
  /** In a private cell this is not part of `totalWeight`. */
  ownWeight: number;
  isPrivate: boolean;
  /** The others with partial domain or more, the strongest first. */
  rivals: { athlete: Athlete; weight: number }[];
};

export type CellEstimate<Athlete> = { cell: CellView<Athlete>; outcome: CellOutcome };

export function emptyCell(key: CellKey): CellView<never> {
  return { key, owner: null, totalWeight: 0, ownWeight: 0, isPrivate: false, rivals: [] };
}

export function hasPartialDomain({
  owner,
  isPrivate,
  ownWeight,
  totalWeight,
}: CellView<unknown>): boolean {
  return owner !== "you" && !isPrivate && ownWeight > 0 && isPartialDomain(ownWeight, totalWeight);
}

export function metresToTake(cell: CellView<unknown>): number {
  if (cell.owner === "you") return 0;
  return metresToOwn(cell.ownWeight, cell.rivals[0]?.weight ?? 0, cell.totalWeight);
}

/** What an activity would do to the cells that it crosses, as far as the known cells tell. */
export function estimateCells<Athlete>(
  activity: { cellMetres: CellMetres; endAtMs: number },
  known: { cells: ReadonlyMap<CellKey, CellView<Athlete>>; zones: readonly Zone[] },
  nowMs: number,
): CellEstimate<Athlete>[] {
  return [...activity.cellMetres].map(([key, metres]) => {
    const before = known.cells.get(key) ?? emptyCell(key);
    const weight = weightOf({ metres, endAtMs: activity.endAtMs }, nowMs);
    if (!isPrivateCell(key, known.zones)) return compete(before, weight);
    return {
      cell: { ...before, isPrivate: true, ownWeight: before.ownWeight + weight },
      outcome: "private",
    };
  });
}

function compete<Athlete>(before: CellView<Athlete>, addedWeight: number): CellEstimate<Athlete> {
  const totalWeight = before.totalWeight + addedWeight;
  const rivals = before.rivals.filter(({ weight }) => isPartialDomain(weight, totalWeight));
  const cell = { ...before, totalWeight, rivals, ownWeight: before.ownWeight + addedWeight };

  if (before.owner === "you") return { cell, outcome: "defended" };
  if (metresToTake(cell) === 0) return { cell: { ...cell, owner: "you" }, outcome: "captured" };
  const owner = rivals[0] && isEnoughToOwn(rivals[0].weight, totalWeight) ? "rival" : null;
  return { cell: { ...cell, owner }, outcome: "contested" };
}
