import { randomUUID } from "node:crypto";
import { notificationsChannel } from "@stomp/contract/notifications/channels";
import type { NotificationKind } from "@stomp/contract/notifications/kind";
import type { Preference } from "@stomp/contract/sync/preference";
import { chunksOf } from "@stomp/rules/lists";
import type { Insertable } from "kysely";
import { ROWS_PER_STATEMENT } from "../db/columns";
import type { Db, Tables } from "../db/database";
import type { ActorPlace } from "../db/tables/notifications";
import { publish } from "../realtime/publish";

type Notice<Params> = {
  userIds: string[];
  params: Params;
  nowMs: number;
  /** Who caused it. They are not told themselves, and are named only while their consent allows. */
  actor?: { id: string; place: ActorPlace };
  /** Unread notices of one kind and key merge: the latest is shown, with the sum of their counts. */
  groupKey?: string;
  count?: number;
};

/** Adds to the athletes' lists. Inside a transaction, their phones hear of it once that has committed. */
export async function notify<Params>(
  db: Db,
  kind: NotificationKind<Params>,
  { userIds, params, nowMs, actor, groupKey, count = 1 }: Notice<NoInfer<Params>>,
): Promise<void> {
  const content = {
    kind: kind.name,
    params: JSON.stringify(kind.params.parse(params)),
    groupKey: groupKey ?? null,
    count,
    actorId: actor?.id ?? null,
    actorPlace: actor?.place ?? null,
    atMs: nowMs,
  };
  const otherIds = [...new Set(userIds)].filter((userId) => userId !== actor?.id);
  for (const batch of chunksOf(otherIds, ROWS_PER_STATEMENT)) {
    const recipientIds = await findWilling(db, batch, kind.isWanted);
    await addOrMerge(
      db,
      recipientIds.map((userId) => ({ ...content, id: randomUUID(), userId })),
    );
    for (const userId of recipientIds) publish(db, notificationsChannel, userId, {});
  }
}

/** Those whose account still exists and whose switch is on. */
async function findWilling(
  db: Db,
  userIds: string[],
  isWanted: Preference<boolean>,
): Promise<string[]> {
  const users = await db
    .selectFrom("user")
    .leftJoin("record", (join) =>
      join
        .onRef("record.userId", "=", "user.id")
        .on("record.kind", "=", "preference")
        .on("record.id", "=", isWanted.name),
    )
    .select(["user.id", "record.body"])
    .where("user.id", "in", userIds)
    .execute();
  return users
    .filter(({ body }) => isWanted.read(JSON.parse(body ?? "{}").value))
    .map(({ id }) => id);
}

async function addOrMerge(db: Db, rows: Insertable<Tables["notification"]>[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto("notification")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["userId", "kind", "groupKey"]).doUpdateSet((row) => ({
        count: row("notification.count", "+", row.ref("excluded.count")),
        params: row.ref("excluded.params"),
        actorId: row.ref("excluded.actorId"),
        actorPlace: row.ref("excluded.actorPlace"),
        atMs: row.ref("excluded.atMs"),
      })),
    )
    .execute();
}
