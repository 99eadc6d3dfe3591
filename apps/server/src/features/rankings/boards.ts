import type { SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "../../db/database";

/** One ranking. Without `region` it is worldwide. */
export type Board = Pick<Tables["score"], "period" | "firstDay" | "tier"> & {
  region?: string | null;
};

export function selectScores(
  db: Db,
  { period, firstDay, tier, region }: Board,
): SelectQueryBuilder<Tables, "score", object> {
  const scores = db
    .selectFrom("score")
    .where("period", "=", period)
    .where("firstDay", "=", firstDay)
    .where("tier", "=", tier);
  // Nothing equals null, so an athlete without a region gets an empty regional ranking.
  return region === undefined ? scores : scores.where("region", "=", region);
}
