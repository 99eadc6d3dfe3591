import type { MediaDevice } from "../../device/media";
import { photoPicker } from "./photoPicker";
import { createShareSheet } from "./shareSheet";

export function createMediaDevice(): MediaDevice {
  return { photoPicker, shareSheet: createShareSheet() };
}
