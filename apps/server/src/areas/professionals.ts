import { professionalsHandlers } from "../features/professionals/handlers";
import { careAttachments, linkedPhotos } from "../features/professionals/photos";
import type { Area } from "./area";

export const professionals = {
  handlers: professionalsHandlers,
  mediaUses: [careAttachments, linkedPhotos],
} satisfies Area;
