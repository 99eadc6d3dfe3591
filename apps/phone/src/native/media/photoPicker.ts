import { IMAGE_SIDES_PX } from "@stomp/contract/media/sizes";
import { Camera } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import type { PhotoPicker } from "../../device/media";

const JPEG_QUALITY = 0.85;
const LAUNCHERS = { camera: launchCamera, library: launchImageLibrary };

export const photoPicker: PhotoPicker = {
  async pick(source) {
    // The picker does not ask by itself on Android, and fails if the manifest lists the camera.
    if (source === "camera" && !(await Camera.requestCameraPermissionsAsync()).granted) {
      return { outcome: "denied" };
    }
    const { assets, errorCode, errorMessage } = await LAUNCHERS[source]({
      mediaType: "photo",
      maxWidth: IMAGE_SIDES_PX.full,
      maxHeight: IMAGE_SIDES_PX.full,
    });
    if (errorCode === "permission") return { outcome: "denied" };
    if (errorCode === "camera_unavailable") return { outcome: "noCamera" };
    if (errorCode) throw new Error(errorMessage);

    const uri = assets?.[0]?.uri;
    return uri ? { outcome: "picked", bytes: await takeAsJpeg(uri) } : { outcome: "cancelled" };
  },
};

/** The picker can hand over HEIC or keep metadata. Drawing the photo again leaves only its pixels. */
async function takeAsJpeg(pickedUri: string): Promise<Uint8Array> {
  const image = await ImageManipulator.manipulate(pickedUri).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  const bytes = await new File(saved.uri).bytes();
  new File(saved.uri).delete();
  if (isOwnCopy(pickedUri)) new File(pickedUri).delete();
  return bytes;
}

/** The picker makes a temporary copy, except where an Android gallery hands over the original's path. */
function isOwnCopy(pickedUri: string): boolean {
  return Platform.OS === "ios" || pickedUri.startsWith(Paths.cache.uri);
}
