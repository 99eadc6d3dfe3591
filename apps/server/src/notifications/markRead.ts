import { notificationsChannel } from "@stomp/contract/notifications/channels";
import type { Db } from "../db/database";
import { publish } from "../realtime/publish";

/** One, all up to a time, or a group whose subject the athlete has now seen, such as a conversation. */
type Selection = { id: string } | { upToMs: number } | { kind: string; groupKey: string };

export async function markRead(db: Db, userId: string, selection: Selection): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable("notification")
    .set({ isRead: 1, groupKey: null })
    .where("userId", "=", userId)
    .where("isRead", "=", 0)
    .where((row) =>
      "upToMs" in selection ? row("atMs", "<=", selection.upToMs) : row.and(selection),
    )
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) publish(db, notificationsChannel, userId, {});
}
