import type { Post } from "@stomp/contract/social/posts";
import { groupBy } from "@stomp/rules/lists";
import { DAY_MS } from "@stomp/rules/time";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { readAppearances } from "../account/appearance";
import { readPartners } from "../social/partnerTags";
import { isGroupMember, readStanding } from "../social/standing";
import { readActivityCards } from "./activityCards";
import {
  isReactionSeenBy,
  type PostQuery,
  readVisiblePost,
  selectVisiblePosts,
} from "./visiblePosts";

const POST_ORDER = { time: "post.createdAtMs", id: "post.id" };
/** Sorting only recent posts, while they fill a page, keeps the feed's cost apart from the length of its history. */
const FEED_WINDOWS_MS = [DAY_MS / 8, DAY_MS, 8 * DAY_MS, 64 * DAY_MS];

type Reader = Pick<ServerContext, "db" | "clock" | "random"> & { userId: string };
type PageRequest = { id: string; cursor?: string };

export async function listFeed(reader: Reader, cursor?: string): Promise<Page<Post>> {
  const { db, userId, clock } = reader;
  const untilMs = cursor ? parseInt(cursor) : clock.nowMs();
  for (const windowMs of FEED_WINDOWS_MS) {
    const page = await newestFirstPage(
      selectFeed(db, userId, untilMs - windowMs),
      POST_ORDER,
      cursor,
    );
    if (page.nextCursor) return { ...page, items: await showPosts(reader, page.items) };
  }
  return showPage(reader, selectFeed(db, userId, 0), cursor);
}

export async function listPostsOfAthlete(
  reader: Reader,
  { id, cursor }: PageRequest,
): Promise<Page<Post>> {
  const { db, userId } = reader;
  await readStanding(db, { viewerId: userId, athleteId: id });
  return showPage(reader, selectVisiblePosts(db, userId).where("post.authorId", "=", id), cursor);
}

export async function listPostsOfGroup(
  reader: Reader,
  { id, cursor }: PageRequest,
): Promise<Page<Post>> {
  const { db, userId } = reader;
  if (!(await isGroupMember(db, { userId, groupId: id }))) throw notFound("group");
  return showPage(reader, selectVisiblePosts(db, userId).where("post.groupId", "=", id), cursor);
}

export async function readPost(reader: Reader, id: string): Promise<Post> {
  const [post] = await showPosts(reader, [await readVisiblePost(reader.db, reader.userId, id)]);
  if (!post) throw notFound("post");
  return post;
}

/** Posts by the athlete, by their friends and those they follow, and in their groups. */
function selectFeed(db: Db, userId: string, sinceMs: number): PostQuery {
  const recent = db.selectFrom("post").select("post.id").where("post.createdAtMs", ">=", sinceMs);
  const athleteIds = db
    .selectFrom("tie")
    .select("toId")
    .where("fromId", "=", userId)
    .where("kind", "in", ["follow", "friend"]);
  const groupIds = db.selectFrom("groupMember").select("groupId").where("userId", "=", userId);
  const postIds = recent
    .where("authorId", "=", userId)
    .unionAll(recent.where("authorId", "in", athleteIds))
    .unionAll(recent.where("groupId", "in", groupIds));
  return selectVisiblePosts(db, userId).where("post.id", "in", postIds);
}

async function showPage(reader: Reader, posts: PostQuery, cursor?: string): Promise<Page<Post>> {
  const page = await newestFirstPage(posts, POST_ORDER, cursor);
  return { ...page, items: await showPosts(reader, page.items) };
}

async function showPosts(reader: Reader, visible: { id: string }[]): Promise<Post[]> {
  if (visible.length === 0) return [];
  const { db, userId: viewerId } = reader;
  const postIds = visible.map(({ id }) => id);
  const rows = await readPostRows(db, viewerId, postIds);
  const activities = rows.flatMap(({ authorId, activityId }) =>
    activityId ? [{ userId: authorId, id: activityId }] : [],
  );
  const athleteIds = rows.map(({ authorId }) => authorId);
  const appearanceOf = await readAppearances(db, { viewerId, athleteIds, place: "social" });
  const cards = await readActivityCards(reader, activities);
  const partnersIn = await readPartners(db, viewerId, activities);
  const photos = await db
    .selectFrom("postPhoto")
    .selectAll()
    .where("postId", "in", postIds)
    .orderBy("position")
    .execute();
  const photosByPost = groupBy(photos, ({ postId }) => postId);

  return rows.map(({ authorId, activityId, groupId, groupName, ...row }) => ({
    ...row,
    author: appearanceOf(authorId),
    isEdited: row.isEdited === 1,
    isMine: authorId === viewerId,
    canDelete: authorId === viewerId || row.groupOwnerId === viewerId,
    group: groupId && groupName ? { id: groupId, name: groupName } : null,
    photoIds: photosByPost.get(row.id)?.map(({ mediaId }) => mediaId) ?? [],
    activity: activityId ? (cards.get(activityId) ?? null) : null,
    activityId: authorId === viewerId ? activityId : null,
    trainedWith: activityId ? partnersIn({ userId: authorId, id: activityId }) : [],
    cheerCount: row.cheerCount ?? 0,
    hasCheered: row.ownCheerCount === 1,
    commentCount: row.commentCount ?? 0,
  }));
}

function readPostRows(db: Db, viewerId: string, postIds: string[]) {
  return db
    .selectFrom("post")
    .leftJoin("socialGroup", "socialGroup.id", "post.groupId")
    .selectAll("post")
    .select(["socialGroup.name as groupName", "socialGroup.ownerId as groupOwnerId"])
    .select(({ selectFrom, fn }) => {
      const count = fn.countAll<number>().as("count");
      const cheers = selectFrom("cheer").select(count).whereRef("cheer.postId", "=", "post.id");
      const comments = selectFrom("comment")
        .select(count)
        .whereRef("comment.postId", "=", "post.id");
      return [
        cheers.where(isReactionSeenBy(viewerId, "cheer.userId")).as("cheerCount"),
        cheers.where("cheer.userId", "=", viewerId).as("ownCheerCount"),
        comments.where(isReactionSeenBy(viewerId, "comment.authorId")).as("commentCount"),
      ];
    })
    .where("post.id", "in", postIds)
    .orderBy("post.createdAtMs", "desc")
    .orderBy("post.id", "desc")
    .execute();
}
