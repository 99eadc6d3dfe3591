import { randomUUID } from "node:crypto";
import { DAY_MS } from "@stomp/rules/time";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import { ApiError, notFound } from "../../http/errors";
import { forgetUnusedImages } from "./cleanUp";
import { encodeImage } from "./encodeImage";
import { removeImage, writeImage } from "./files";

const QUOTA_GIGABYTES = 2;
export const QUOTA_BYTES = QUOTA_GIGABYTES * 1024 ** 3;

type ImageKey = { id: string; userId: string };

/** An image never changes once stored: a proof cannot be swapped, and a repeat does nothing. */
export async function storeImage(
  context: ServerContext,
  key: ImageKey,
  upload: Buffer,
): Promise<void> {
  const { db, clock, settings } = context;
  if (await isStored(db, key)) return;

  const jpegs = await encodeImage(upload);
  const nowMs = clock.nowMs();
  const byteCount = jpegs.full.length + jpegs.thumbnail.length;
  const image = { ...key, fileId: randomUUID(), byteCount, createdAtMs: nowMs, usedAtMs: nowMs };
  // Someone who has deleted photos to make room should not have to wait for the clean-up.
  if (!(await hasRoomFor(db, image))) await forgetUnusedImages(context, key.userId, nowMs - DAY_MS);

  let isKept = false;
  try {
    await writeImage(settings, image, jpegs);
    isKept = await inTransaction(db, async (db) => {
      if (await isStored(db, key)) return false;
      if (!(await hasRoomFor(db, image))) {
        throw new ApiError(
          413,
          "PHOTO_QUOTA",
          `An account can hold ${QUOTA_GIGABYTES} GB of photos.`,
        );
      }
      await db.insertInto("media").values(image).execute();
      return true;
    });
  } finally {
    if (!isKept) await removeImage(settings, image);
  }
}

async function isStored(db: Db, { id, userId }: ImageKey): Promise<boolean> {
  const stored = await db
    .selectFrom("media")
    .select("userId")
    .where("id", "=", id)
    .executeTakeFirst();
  if (stored && stored.userId !== userId) throw notFound("image");
  return stored !== undefined;
}

async function hasRoomFor(db: Db, image: { userId: string; byteCount: number }): Promise<boolean> {
  const { storedBytes } = await db
    .selectFrom("media")
    .select(db.fn.sum<number | null>("byteCount").as("storedBytes"))
    .where("userId", "=", image.userId)
    .executeTakeFirstOrThrow();
  return (storedBytes ?? 0) + image.byteCount <= QUOTA_BYTES;
}
