import type { Db } from "../../db/database";
import { cancelEvents } from "../../features/events/changeEvents";
import { leaveGroup } from "../../features/groups/changeGroups";

/** Before an account is deleted: its events leave their guests' schedules, and its groups are passed on. */
export async function leaveSocial(db: Db, userId: string, nowMs: number): Promise<void> {
  await cancelEvents(db, { hostId: userId }, nowMs);
  const groups = await db
    .selectFrom("socialGroup")
    .select("id")
    .where("ownerId", "=", userId)
    .execute();
  for (const group of groups) await leaveGroup({ db, userId, nowMs }, group);
}
