import { MEDIA, photoMigrations, sendPhoto } from "../../data/photos";
import { PhotoScreen } from "../../features/media/PhotoScreen";
import type { Area } from "./area";

export const media: Area = {
  migrations: photoMigrations,
  senders: { [MEDIA]: sendPhoto },
  sheets: { Photo: PhotoScreen },
};
