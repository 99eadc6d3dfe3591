import { randomUUID } from "node:crypto";
import { notificationsChannel } from "@stomp/contract/notifications/channels";
import type { NotificationKind } from "@stomp/contract/notifications/kind";
import type { Preference } from "@stomp/contract/sync/preference";
import { groupBy } from "@stomp/rules/lists";
import type { Insertable } from "kysely";
import type { Db, Tables } from "../db/database";
import { insertRows, isAnyOf } from "../db/lists";
import type { ActorPlace } from "../db/tables/notifications";
import { publish } from "../realtime/publish";

type News<Params> = {
  userIds: string[];
  params: Params;
  nowMs: number;
  /** Who caused it. They are not told themselves, and are named only while their consent allows. */
  actor?: { id: string; place: ActorPlace };
  /** Unread notices of one kind and key merge: the latest is shown, with the sum of their counts. */
  groupKey?: string;
  count?: number;
};

type Row = Insertable<Tables["notification"]>;

/** For one athlete. */
export type Notice = { row: Row; isWanted: Preference<boolean> };

/** Adds to the athletes' lists. Inside a transaction, their phones hear of it once that has committed. */
export function notify<Params>(
  db: Db,
  kind: NotificationKind<Params>,
  news: News<NoInfer<Params>>,
): Promise<void> {
  return deliver(db, noticesOf(kind, news));
}

export function noticesOf<Params>(
  kind: NotificationKind<Params>,
  { userIds, params, nowMs, actor, groupKey, count = 1 }: News<NoInfer<Params>>,
): Notice[] {
  const content = {
    kind: kind.name,
    params: JSON.stringify(kind.params.parse(params)),
    groupKey: groupKey ?? null,
    count,
    actorId: actor?.id ?? null,
    actorPlace: actor?.place ?? null,
    atMs: nowMs,
  };
  return [...new Set(userIds)]
    .filter((userId) => userId !== actor?.id)
    .map((userId) => ({ row: { ...content, id: randomUUID(), userId }, isWanted: kind.isWanted }));
}

/** Like `notify`, for several pieces of news at once. No two of them may merge with each other. */
export async function deliver(db: Db, notices: Notice[]): Promise<void> {
  const rows = (await keepWanted(db, notices)).map(({ row }) => row);
  await addOrMerge(db, rows);
  for (const userId of new Set(rows.map((row) => row.userId)))
    publish(db, notificationsChannel, userId, {});
}

/** Those whose account still exists and whose switch is on. */
async function keepWanted(db: Db, notices: Notice[]): Promise<Notice[]> {
  if (notices.length === 0) return [];
  const userIds = notices.map(({ row }) => row.userId);
  const switchNames = [...new Set(notices.map(({ isWanted }) => isWanted.name))];
  const switches = await db
    .selectFrom("user")
    .where(isAnyOf(db, "user.id", userIds))
    .leftJoin("record", (join) =>
      join
        .onRef("record.userId", "=", "user.id")
        .on("record.kind", "=", "preference")
        .on("record.id", "in", switchNames),
    )
    .select(["user.id as userId", "record.id as name", "record.body"])
    .execute();

  const switchesByUser = groupBy(switches, ({ userId }) => userId);
  return notices.filter(({ row, isWanted }) => {
    const own = switchesByUser.get(row.userId);
    const body = own?.find(({ name }) => name === isWanted.name)?.body;
    return own !== undefined && isWanted.read(JSON.parse(body ?? "{}").value);
  });
}

async function addOrMerge(db: Db, rows: Row[]): Promise<void> {
  if (rows.length === 0) return;
  await insertRows(db, "notification", rows)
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
