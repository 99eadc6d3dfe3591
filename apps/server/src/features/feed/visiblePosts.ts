import type { SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "../../db/database";
import { notFound } from "../../http/errors";
import type { MediaUse } from "../../mediaUse";
import { hasMember, hasTie, isSeenBy } from "../social/conditions";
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
        isInAudience.and(isSeenBy(viewerId, "post.authorId")),
      );
    });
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
