import { namedAthleteOf } from "@stomp/contract/account/schemas";
import { commentNotice } from "@stomp/contract/social/notifications";
import type { Comment, CommentDraft } from "@stomp/contract/social/posts";
import type { Call } from "../../call";
import type { Db, Tables } from "../../db/database";
import { oldestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { selectSeenAthletes } from "../social/athletes";
import { isSeenBy } from "../social/conditions";
import { tellAthletes } from "../social/notices";
import { isGroupMember } from "../social/standing";
import { isInChargeOf } from "./changePosts";
import { isReactionSeenBy, readVisiblePost } from "./visiblePosts";

export async function listComments(
  db: Db,
  viewerId: string,
  { id, cursor }: { id: string; cursor?: string },
): Promise<Page<Comment>> {
  const isInCharge = await isInChargeOf(db, viewerId, await readVisiblePost(db, viewerId, id));
  const comments = selectSeenAthletes(db, viewerId)
    .innerJoin("comment", "comment.authorId", "user.id")
    .innerJoin("post", "post.id", "postId")
    .select(["comment.id as commentId", "comment.text", "comment.isEdited", "comment.createdAtMs"])
    .where("postId", "=", id)
    .where(isReactionSeenBy(viewerId, "user.id"));
  const page = await oldestFirstPage(
    comments,
    { time: "comment.createdAtMs", id: "comment.id" },
    cursor,
  );
  const items = page.items.map(({ commentId, text, isEdited, createdAtMs, ...author }) => ({
    id: commentId,
    author: namedAthleteOf(author),
    text,
    createdAtMs,
    isEdited: isEdited === 1,
    isMine: author.id === viewerId,
    canDelete: author.id === viewerId || isInCharge,
  }));
  return { ...page, items };
}

export async function readVisibleComment(
  db: Db,
  viewerId: string,
  id: string,
): Promise<Tables["comment"]> {
  const comment = await db
    .selectFrom("comment")
    .selectAll()
    .where("id", "=", id)
    .where(isSeenBy(viewerId, "comment.authorId"))
    .executeTakeFirstOrThrow(() => notFound("comment"));
  await readVisiblePost(db, viewerId, comment.postId);
  return comment;
}

export async function saveComment(call: Call, { id, postId, text }: CommentDraft): Promise<void> {
  const { db, userId, nowMs } = call;
  const { authorId, groupId } = await readVisiblePost(db, userId, postId);
  if (groupId && !(await isGroupMember(db, { userId, groupId }))) throw notFound("group");
  const before = await findComment(db, id);
  if (before && (before.authorId !== userId || before.postId !== postId)) throw notFound("comment");

  if (!before) {
    await db
      .insertInto("comment")
      .values({ id, postId, authorId: userId, text, isEdited: 0, createdAtMs: nowMs })
      .execute();
    await tellAthletes(call, commentNotice, {
      userIds: [authorId],
      params: { postId },
      groupKey: postId,
    });
  } else if (before.text !== text) {
    await db.updateTable("comment").set({ text, isEdited: 1 }).where("id", "=", id).execute();
  }
}

export async function deleteComment({ db, userId }: Call, { id }: { id: string }): Promise<void> {
  const comment = await findComment(db, id);
  if (!comment) throw notFound("comment");
  const mayDelete =
    comment.authorId === userId ||
    (await isInChargeOf(db, userId, await readVisiblePost(db, userId, comment.postId)));
  if (!mayDelete) throw notFound("comment");
  await removeComment(db, id);
}

/** The caller checks who may. */
export async function removeComment(db: Db, id: string): Promise<void> {
  await db.deleteFrom("comment").where("id", "=", id).execute();
}

function findComment(db: Db, id: string) {
  return db.selectFrom("comment").selectAll().where("id", "=", id).executeTakeFirst();
}
