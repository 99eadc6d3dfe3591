import { fadedBeforeMs } from "@stomp/rules/territory/shares";
import { ROWS_PER_STATEMENT } from "../../db/columns";
import type { Db } from "../../db/database";
import { refreshSummaries } from "./standings";

type Handover = { userId: string; newHolderId: string; nowMs: number };

/** Puts the shares that still compete under an id that names nobody. */
export async function anonymiseShares(
  db: Db,
  { userId, newHolderId, nowMs }: Handover,
): Promise<void> {
  const shares = await db
    .updateTable("cellShare")
    .set({ holderId: newHolderId })
    .where("holderId", "=", userId)
    .where("endAtMs", ">=", fadedBeforeMs(nowMs))
    .where("isPrivate", "=", 0)
    .returning("cellKey")
    .execute();
  const keys = shares.map(({ cellKey }) => cellKey);
  await refreshSummaries(db, keys, nowMs);
}

/** Erases one batch and gives its size. Only for shares that do not compete, since it leaves the summaries alone. */
export async function eraseSomeShares(db: Db, holderId: string): Promise<number> {
  const batch = db
    .selectFrom("cellShare")
    .select(["activityId", "cellKey"])
    .where("holderId", "=", holderId)
    .orderBy("endAtMs")
    .limit(ROWS_PER_STATEMENT)
    .$asTuple("activityId", "cellKey");
  const { numDeletedRows } = await db
    .deleteFrom("cellShare")
    .where((share) => share(share.refTuple("activityId", "cellKey"), "in", batch))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
