import type { NamedAthlete } from "@stomp/contract/account/schemas";
import { cheerNotice } from "@stomp/contract/social/notifications";
import type { Call } from "../../call";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { namedPageOf, selectSeenAthletes } from "../social/athletes";
import { tellAthletes } from "../social/notices";
import { isReactionSeenBy, readVisiblePost } from "./visiblePosts";

export async function listCheers(
  db: Db,
  viewerId: string,
  { id, cursor }: { id: string; cursor?: string },
): Promise<Page<NamedAthlete>> {
  await readVisiblePost(db, viewerId, id);
  const athletes = selectSeenAthletes(db, viewerId)
    .innerJoin("cheer", "cheer.userId", "user.id")
    .innerJoin("post", "post.id", "postId")
    .where("postId", "=", id)
    .where(isReactionSeenBy(viewerId, "user.id"));
  return namedPageOf(
    await newestFirstPage(athletes, { time: "cheer.createdAtMs", id: "cheer.userId" }, cursor),
  );
}

export async function setCheer(
  call: Call,
  { id, hasCheered }: { id: string; hasCheered: boolean },
): Promise<void> {
  const { db, userId, nowMs } = call;
  const { authorId } = await readVisiblePost(db, userId, id);
  if (!hasCheered) {
    await db.deleteFrom("cheer").where("postId", "=", id).where("userId", "=", userId).execute();
    return;
  }
  const added = await db
    .insertInto("cheer")
    .values({ postId: id, userId, createdAtMs: nowMs })
    .onConflict((conflict) => conflict.doNothing())
    .returning("postId")
    .executeTakeFirst();
  if (added)
    await tellAthletes(call, cheerNotice, {
      userIds: [authorId],
      params: added,
      groupKey: id,
    });
}
