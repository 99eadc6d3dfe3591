import type { Db } from "./db/database";

type OwnedImages = { ownerId: string; mediaIds: string[] };
type ImageRequest = { mediaId: string; ownerId: string; viewerId: string };

/** One way in which an area uses images, such as for avatars. Media knows nothing else of it. */
export type MediaUse = {
  /** Those of the images that the area still holds. An image that no area holds is deleted. */
  findUsed(db: Db, images: OwnedImages): Promise<(string | null)[]>;
  /** Whether the area shows the image to someone other than its owner. */
  mayView?(db: Db, request: ImageRequest): Promise<boolean>;
};
