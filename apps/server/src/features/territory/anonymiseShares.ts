import { randomUUID } from "node:crypto";
import { fadedBeforeMs } from "@stomp/rules/territory/shares";
import type { Db } from "../../db/database";
import { refreshSummaries } from "./standings";

/** Leaves only the shares that still compete, under an id of their own so that none are pooled. */
export async function anonymiseShares(db: Db, userId: string, nowMs: number): Promise<void> {
  await db
    .deleteFrom("cellShare")
    .where("holderId", "=", userId)
    .where((share) => share("isPrivate", "=", 1).or("endAtMs", "<", fadedBeforeMs(nowMs)))
    .execute();
  const shares = await db
    .updateTable("cellShare")
    .set({ holderId: randomUUID() })
    .where("holderId", "=", userId)
    .returning("cellKey")
    .execute();
  const keys = shares.map(({ cellKey }) => cellKey);
  await refreshSummaries(db, keys, nowMs);
}
