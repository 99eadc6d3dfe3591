import type { SignedInDevice } from "@stomp/contract/auth/schemas";
import type { Caller } from "../../context";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { followSignOut } from "./sessions";

export async function listDevices(
  db: Db,
  { userId, sessionId }: Caller,
  cursor?: string,
): Promise<Page<SignedInDevice>> {
  const query = db
    .selectFrom("session")
    .select(["id", "deviceName", "usedAtMs"])
    .where("userId", "=", userId);
  const page = await newestFirstPage(
    query,
    { time: "session.createdAtMs", id: "session.id" },
    cursor,
  );
  return {
    ...page,
    items: page.items.map((item) => ({ ...item, isCurrent: item.id === sessionId })),
  };
}

export async function signOutDevice(db: Db, userId: string, id: string): Promise<void> {
  const ended = await db
    .deleteFrom("session")
    .where("id", "=", id)
    .where("userId", "=", userId)
    .returning("id")
    .executeTakeFirst();
  if (!ended) throw notFound("device");
  await followSignOut(db, userId);
}

export async function signOutOtherDevices(db: Db, { userId, sessionId }: Caller): Promise<void> {
  await db
    .deleteFrom("session")
    .where("userId", "=", userId)
    .where("id", "!=", sessionId)
    .execute();
  await followSignOut(db, userId);
}
