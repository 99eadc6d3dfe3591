import { expressionBuilder, sql, type SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "../../db/database";
import { notFound } from "../../http/errors";
import type { MediaUse } from "../../mediaUse";
import { type Condition, hasMember, hasTie, isSeenBy } from "../social/conditions";
import { hasOptedIn } from "../social/standing";

type VisiblePost = Pick<Tables["post"], "id" | "authorId" | "groupId">;
export type PostQuery = SelectQueryBuilder<Tables, "post", VisiblePost>;

/** The one place that decides who sees a post, with its photos, cheers and comments. */
export function selectVisiblePosts(db: Db, viewerId: string): PostQuery {
  return db
    .selectFrom("post")
    .select(["post.id", "post.authorId", "post.groupId"])
    .where((post) => {
      const isProfilePublic = post.exists(
        post
          .selectFrom("user")
          .select("user.id")
          .whereRef("user.id", "=", "post.authorId")
          .where("publicProfile", "=", 1),
      );
      const isInAudience = post.or([
        post("audience", "=", "everyone").and(isProfilePublic),
        post("audience", "in", ["everyone", "followers"]).and(
          hasTie(viewerId, ["follow"], "post.authorId"),
        ),
        post("audience", "!=", "group").and(hasTie(viewerId, ["friend"], "post.authorId")),
        post("audience", "=", "group").and(hasMember(viewerId, "post.groupId")),
      ]);
      return post("post.authorId", "=", viewerId).or(
        post.and([isInAudience, isSeenBy(viewerId, "post.authorId"), hasContent()]),
      );
    });
}

/** Deleting an activity can leave its post empty. */
function hasContent(): Condition {
  const post = expressionBuilder<Tables, "post">();
  const photos = post
    .selectFrom("postPhoto as photo")
    .select("photo.postId")
    .whereRef("photo.postId", "=", "post.id");
  return post.or([
    post("post.text", "!=", ""),
    post("post.activityId", "is not", null),
    post.exists(photos),
  ]);
}

/**
 * For a cheer or a comment under the query's post. Someone who is no longer in a group still sees
 * their own post there, but not what its members add.
 */
export function isReactionSeenBy(viewerId: string, athleteColumn: string): Condition {
  const post = expressionBuilder<Tables, "post">();
  const isOpenToViewer = post.or([
    post("post.groupId", "is", null),
    hasMember(viewerId, "post.groupId"),
    post(sql.ref(athleteColumn), "=", viewerId),
  ]);
  return post.and([isOpenToViewer, isSeenBy(viewerId, athleteColumn)]);
}

export function readVisiblePost(db: Db, viewerId: string, id: string): Promise<VisiblePost> {
  return selectVisiblePosts(db, viewerId)
    .where("post.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("post"));
}

export const postPhotoUse: MediaUse = {
  async findUsed(db, { mediaIds }) {
    const photos = await db
      .selectFrom("postPhoto")
      .select("mediaId")
      .where("mediaId", "in", mediaIds)
      .execute();
    return photos.map(({ mediaId }) => mediaId);
  },

  async mayView(db, { mediaId, viewerId }) {
    const post = await selectVisiblePosts(db, viewerId)
      .innerJoin("postPhoto", "postPhoto.postId", "post.id")
      .where("mediaId", "=", mediaId)
      .executeTakeFirst();
    return post !== undefined && hasOptedIn(db, viewerId);
  },
};
