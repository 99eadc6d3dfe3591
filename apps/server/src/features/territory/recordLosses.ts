import type { Db } from "../../db/database";
import { insertRows, isAnyOf } from "../../db/lists";
import type { TerritoryTables } from "../../db/tables/territory";
import type { Loss } from "./standings";

type Cause = TerritoryTables["cellLoss"]["cause"];

/** Keeps them until they are announced. */
export async function recordLosses(db: Db, losses: Loss[], cause: Cause): Promise<void> {
  if (losses.length === 0) return;
  const ownerIds = [...new Set(losses.map(({ userId }) => userId))];
  // A deleted account can still own cells.
  const users = await db
    .selectFrom("user")
    .select("id")
    .where(isAnyOf(db, "id", ownerIds))
    .execute();
  const userIds = new Set(users.map(({ id }) => id));
  const rows = losses
    .filter(({ userId }) => userIds.has(userId))
    .map((loss) => ({ ...loss, cause }));
  if (rows.length === 0) return;
  await insertRows(db, "cellLoss", rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
