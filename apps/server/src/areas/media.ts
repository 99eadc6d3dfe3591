import { forgetOwnerlessMedia, forgetUnusedMedia } from "../features/media/cleanUp";
import { recordPhotos } from "../features/media/recordPhotos";
import { mediaRoutes } from "../features/media/routes";
import type { Area } from "./area";

export const media = {
  routes: [mediaRoutes],
  jobs: [forgetUnusedMedia, forgetOwnerlessMedia],
  mediaUses: [recordPhotos],
} satisfies Area;
