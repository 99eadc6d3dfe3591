import { sumOf } from "../lists";

export const DEFAULT_COUNTED_MEMBERS = 5;

type Scored = { score: number };
export type Placed<Row> = Row & { place: number };

/** The best first. Ties share a place and keep their order. */
export function placed<Row extends Scored>(rows: readonly Row[]): Placed<Row>[] {
  const bestFirst = [...rows].sort((a, b) => b.score - a.score);
  let place = 0;
  return bestFirst.map((row, index) => {
    if (row.score !== bestFirst[index - 1]?.score) place = index + 1;
    return { ...row, place };
  });
}

export function teamScore(members: readonly Scored[], countedMembers: number): number {
  return sumOf(placed(members).slice(0, countedMembers), ({ score }) => score);
}

/** Nobody wins by entering alone. */
export function winsPrize({ place, score }: Placed<Scored>, prizePlaces: number): boolean {
  return score > 0 && place <= prizePlaces;
}
