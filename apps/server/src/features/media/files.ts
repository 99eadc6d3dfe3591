import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { ImageSize } from "@stomp/contract/media/sizes";
import type { ServerContext } from "../../context";
import type { Settings } from "../../settings";

const SIZES: ImageSize[] = ["full", "thumbnail"];

type Storage = Pick<Settings, "dataDir">;
type StoredImage = { userId: string; fileId: string };

/** It holds one folder for each owner, named by their id. */
export function mediaFolder({ dataDir }: Storage): string {
  return join(dataDir, "media");
}

export function imagePath(
  storage: Storage,
  { userId, fileId }: StoredImage,
  size: ImageSize,
): string {
  return join(mediaFolder(storage), userId, `${fileId}-${size}.jpg`);
}

export async function writeImage(
  storage: Storage,
  image: StoredImage,
  jpegs: Record<ImageSize, Buffer>,
): Promise<void> {
  await mkdir(join(mediaFolder(storage), image.userId), { recursive: true, mode: 0o700 });
  // An acknowledged photo must survive a power cut, since the phone stops resending it.
  for (const size of SIZES)
    await writeFile(imagePath(storage, image, size), jpegs[size], { flush: true });
}

export async function removeImage(storage: Storage, image: StoredImage): Promise<void> {
  for (const size of SIZES) await rm(imagePath(storage, image, size), { force: true });
}

/** Call it once the account's deletion has committed. */
export function removeMediaFiles(storage: Storage, userId: string): Promise<void> {
  return rm(join(mediaFolder(storage), userId), { recursive: true, force: true });
}

/** An athlete's images at full size, each with the name that it takes in an export. */
export async function listMediaFiles(
  { db, settings }: Pick<ServerContext, "db" | "settings">,
  userId: string,
): Promise<{ name: string; path: string }[]> {
  const images = await db
    .selectFrom("media")
    .select(["id", "userId", "fileId"])
    .where("userId", "=", userId)
    .execute();
  return images.map((image) => ({
    name: `${image.id}.jpg`,
    path: imagePath(settings, image, "full"),
  }));
}
