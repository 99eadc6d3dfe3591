import type { ServerContext } from "../../context";
import type { Db, Tables } from "../../db/database";
import { notFound } from "../../http/errors";

/** Call it in the transaction that stores the ids, or an athlete could share someone else's photo. */
export async function requireOwnMedia(
  db: Db,
  userId: string,
  mediaIds: (string | null | undefined)[],
): Promise<void> {
  const wanted = [...new Set(mediaIds)].filter((id) => typeof id === "string");
  if (wanted.length === 0) return;
  const owned = await db
    .selectFrom("media")
    .select("id")
    .where("id", "in", wanted)
    .where("userId", "=", userId)
    .execute();
  if (owned.length < wanted.length) throw notFound("image");
}

export async function readVisibleImage(
  { db, mediaUses }: Pick<ServerContext, "db" | "mediaUses">,
  { mediaId, viewerId }: { mediaId: string; viewerId: string },
): Promise<Tables["media"]> {
  const image = await db
    .selectFrom("media")
    .selectAll()
    .where("id", "=", mediaId)
    .executeTakeFirst();
  if (!image) throw notFound("image");
  if (image.userId === viewerId) return image;
  for (const use of mediaUses) {
    if (await use.mayView?.(db, { mediaId, ownerId: image.userId, viewerId })) return image;
  }
  throw notFound("image");
}
