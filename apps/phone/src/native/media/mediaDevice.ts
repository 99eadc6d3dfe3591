import { toByteArray } from "base64-js";
import { captureRef } from "react-native-view-shot";
import type { MediaDevice } from "../../device/media";
import { photoPicker } from "./photoPicker";
import { createShareSheet } from "./shareSheet";

export function createMediaDevice(): MediaDevice {
  return {
    photoPicker,
    shareSheet: createShareSheet(),
    captureView: (view) => captureRef(view, { format: "png", result: "base64" }).then(toByteArray),
  };
}
