import { fadedBeforeMs } from "@stomp/rules/territory/shares";
import type { Db } from "../../db/database";
import { refreshSummaries } from "./standings";

type Handover = { userId: string; newHolderId: string; nowMs: number };

/** Leaves only the shares that still compete, under an id that names nobody. */
export async function anonymiseShares(
  db: Db,
  { userId, newHolderId, nowMs }: Handover,
): Promise<void> {
  await db
    .deleteFrom("cellShare")
    .where("holderId", "=", userId)
    .where((share) => share("isPrivate", "=", 1).or("endAtMs", "<", fadedBeforeMs(nowMs)))
    .execute();
  const shares = await db
    .updateTable("cellShare")
    .set({ holderId: newHolderId })
    .where("holderId", "=", userId)
    .returning("cellKey")
    .execute();
  const keys = shares.map(({ cellKey }) => cellKey);
  await refreshSummaries(db, keys, nowMs);
}

/** Only for shares that have faded, since it leaves the summaries alone. */
export async function eraseShares(db: Db, holderId: string): Promise<void> {
  await db.deleteFrom("cellShare").where("holderId", "=", holderId).execute();
}
