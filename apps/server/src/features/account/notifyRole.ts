import type { Role } from "@stomp/contract/account/schemas";
import type { NotificationKind } from "@stomp/contract/notifications/kind";
import type { Db } from "../../db/database";
import { notify } from "../../notifications/notify";

/** Tells a role's holders that their queue has grown. Unread notices of one kind merge into a count. */
export async function notifyRole(
  db: Db,
  kind: NotificationKind<Record<string, never>>,
  { role, exceptId, nowMs }: { role: Role; exceptId?: string; nowMs: number },
): Promise<void> {
  const holders = await db
    .selectFrom("userRole")
    .select("userId")
    .where("role", "=", role)
    .execute();
  const userIds = holders.map(({ userId }) => userId).filter((id) => id !== exceptId);
  await notify(db, kind, { userIds, params: {}, groupKey: "queue", nowMs });
}
