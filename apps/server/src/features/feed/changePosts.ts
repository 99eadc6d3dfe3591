import type { PostDraft } from "@stomp/contract/social/posts";
import type { Call } from "../../call";
import type { ServerContext } from "../../context";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";
import { requireOwnMedia } from "../media/access";
import { isGroupMember } from "../social/standing";
import { makeActivityCard } from "./activityCards";
import { readVisiblePost } from "./visiblePosts";

export async function savePost(
  context: Pick<ServerContext, "db" | "clock" | "random">,
  userId: string,
  { id, photoIds, groupId, ...content }: PostDraft,
): Promise<void> {
  const { db, clock } = context;
  const before = await db.selectFrom("post").selectAll().where("id", "=", id).executeTakeFirst();
  if (before && before.authorId !== userId) throw notFound("post");
  if (groupId && !(await isGroupMember(db, { userId, groupId }))) throw notFound("group");
  // Its comments were written for that place.
  if (before && before.groupId !== groupId)
    throw new ApiError(409, "CONFLICT", "A post cannot move into or out of a group.");
  await requireOwnMedia(db, userId, photoIds);
  if (content.activityId) await makeActivityCard(context, { userId, id: content.activityId });

  const isEdited = toFlag(
    before !== undefined && (before.isEdited === 1 || before.text !== content.text),
  );
  await db
    .insertInto("post")
    .values({ id, authorId: userId, groupId, createdAtMs: clock.nowMs(), isEdited, ...content })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ isEdited, ...content }))
    .execute();
  await db.deleteFrom("postPhoto").where("postId", "=", id).execute();
  const photos = photoIds.map((mediaId, position) => ({ postId: id, position, mediaId }));
  if (photos.length > 0) await db.insertInto("postPhoto").values(photos).execute();
}

export async function deletePost({ db, userId }: Call, { id }: { id: string }): Promise<void> {
  if (!(await isInChargeOf(db, userId, await readVisiblePost(db, userId, id))))
    throw notFound("post");
  await removePost(db, id);
}

/** The caller checks who may. */
export async function removePost(db: Db, id: string): Promise<void> {
  await db.deleteFrom("post").where("id", "=", id).execute();
}

/** A post's author and its group's owner can delete it and any of its comments. */
export async function isInChargeOf(
  db: Db,
  userId: string,
  post: { authorId: string; groupId: string | null },
): Promise<boolean> {
  if (post.authorId === userId) return true;
  const group = await db
    .selectFrom("socialGroup")
    .select("ownerId")
    .where("id", "=", post.groupId)
    .executeTakeFirst();
  return group?.ownerId === userId;
}
