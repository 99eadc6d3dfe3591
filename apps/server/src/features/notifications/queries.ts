import type { Replies } from "@stomp/contract";
import type { Appearance } from "@stomp/contract/account/schemas";
import type { Db } from "../../db/database";
import { newestFirstPage } from "../../db/paging";
import type { ActorPlace } from "../../db/tables/notifications";
import { readAppearances } from "../account/appearance";
import { hasNoBlockWith } from "../social/conditions";

type Acted = { actorId: string | null; actorPlace: ActorPlace | null };

export async function listNotifications(
  db: Db,
  userId: string,
  cursor?: string,
): Promise<Replies["notifications"]["list"]> {
  const own = selectOwn(db, userId).selectAll();
  const page = await newestFirstPage(own, { time: "atMs", id: "id" }, cursor);
  const actorOf = await readActors(db, userId, page.items);
  const items = page.items.map((row) => ({
    ...row,
    params: JSON.parse(row.params),
    actor: actorOf(row),
    isRead: row.isRead === 1,
  }));
  return { ...page, items, unreadCount: await countUnread(db, userId) };
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const { total } = await selectOwn(db, userId)
    .select(db.fn.countAll<number>().as("total"))
    .where("isRead", "=", 0)
    .executeTakeFirstOrThrow();
  return total;
}

/** A block hides nothing that happened in the game, where a notice that vanished would name its actor. */
function selectOwn(db: Db, userId: string) {
  return db
    .selectFrom("notification")
    .where("userId", "=", userId)
    .where((row) =>
      row("actorPlace", "=", "game").or(hasNoBlockWith(userId, "notification.actorId")),
    );
}

async function readActors(
  db: Db,
  viewerId: string,
  rows: Acted[],
): Promise<(row: Acted) => Appearance | null> {
  function readAt(place: ActorPlace) {
    const athleteIds = rows
      .filter((row) => row.actorPlace === place)
      .flatMap((row) => row.actorId ?? []);
    return readAppearances(db, { viewerId, athleteIds, place });
  }
  const appearanceAt = { game: await readAt("game"), social: await readAt("social") };
  return ({ actorId, actorPlace }) =>
    actorId && actorPlace ? appearanceAt[actorPlace](actorId) : null;
}
