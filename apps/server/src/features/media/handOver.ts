import { readFile } from "node:fs/promises";
import type { ServerContext } from "../../context";
import { imagePath, removeImage, writeImage } from "./files";

type Handover = { fromId: string; toId: string; mediaIds: string[] };

/** Gives those of the images that one athlete still owns to another. Call it outside a transaction. */
export async function handOverImages(
  { db, settings }: Pick<ServerContext, "db" | "settings">,
  { fromId, toId, mediaIds }: Handover,
): Promise<void> {
  if (mediaIds.length === 0) return;
  const images = await db
    .selectFrom("media")
    .select(["id", "userId", "fileId"])
    .where("userId", "=", fromId)
    .where("id", "in", mediaIds)
    .execute();
  for (const image of images) {
    const full = await readFile(imagePath(settings, image, "full"));
    const thumbnail = await readFile(imagePath(settings, image, "thumbnail"));
    // In this order the row points at whole files, wherever a crash stops it.
    await writeImage(settings, { ...image, userId: toId }, { full, thumbnail });
    await db.updateTable("media").set({ userId: toId }).where("id", "=", image.id).execute();
    await removeImage(settings, image);
  }
}
