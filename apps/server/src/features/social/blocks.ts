import { randomUUID } from "node:crypto";
import type { Block } from "@stomp/contract/social/athletes";
import { EVENT_AUDIENCES } from "@stomp/contract/social/kinds";
import type { Call } from "../../call";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { readAppearances } from "../account/appearance";
import { endAttendanceBetween } from "./attendance";
import { removeFollower, unfollow, unfriend } from "./ties";

export async function block(call: Call, other: { id: string }): Promise<void> {
  const { db, userId, nowMs } = call;
  const athlete = await db
    .selectFrom("user")
    .select("id")
    .where("id", "=", other.id)
    .executeTakeFirst();
  if (!athlete || athlete.id === userId) throw notFound("athlete");

  await db
    .insertInto("block")
    .values({ id: randomUUID(), blockerId: userId, blockedId: other.id, createdAtMs: nowMs })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await unfollow(call, other);
  await removeFollower(call, other);
  // This also has both athletes' open connections checked again.
  await unfriend(call, other);
  await endAttendanceBetween(db, [userId, other.id], EVENT_AUDIENCES);
}

export async function unblock({ db, userId }: Call, { id }: { id: string }): Promise<void> {
  await db.deleteFrom("block").where("id", "=", id).where("blockerId", "=", userId).execute();
}

/** An athlete who was blocked from a route may have a name only in the game. */
export async function listBlocks(db: Db, viewerId: string, cursor?: string): Promise<Page<Block>> {
  const blocks = db
    .selectFrom("block")
    .select(["id", "blockedId"])
    .where("blockerId", "=", viewerId);
  const page = await newestFirstPage(blocks, { time: "createdAtMs", id: "id" }, cursor);
  const athleteIds = page.items.map(({ blockedId }) => blockedId);
  const inSocial = await readAppearances(db, { viewerId, athleteIds, place: "social" });
  const inGame = await readAppearances(db, { viewerId, athleteIds, place: "game" });
  const appearanceOf = (id: string) => (inSocial(id).kind === "named" ? inSocial(id) : inGame(id));
  return {
    ...page,
    items: page.items.map(({ id, blockedId }) => ({ id, athlete: appearanceOf(blockedId) })),
  };
}
