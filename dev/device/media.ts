import { UnreachableError } from "@stomp/phone/src/data/failure";
import type {
  Download,
  FileLabel,
  MediaDevice,
  PhotoSource,
  PickedPhoto,
} from "@stomp/phone/src/device/media";
import { createStore } from "zustand";
import { drawPicture } from "./drawPicture";
import type { StandInTools } from "./standInTools";
import { createSwitch } from "./switch";

/** Plain text has no name and no type. */
export type SharedItem = Partial<FileLabel> & { content: string | Uint8Array };

export function createMediaStandIns(tools: StandInTools) {
  return {
    photoPicker: createFakePhotoPicker(),
    shareSheet: createFakeShareSheet(tools),
    captureView: async () => drawPicture(),
  } satisfies MediaDevice;
}

function createFakePhotoPicker() {
  const cameraPermission = createSwitch(true);
  let pickCount = 0;
  return {
    cameraPermission,
    async pick(source: PhotoSource): Promise<PickedPhoto> {
      if (source === "camera" && !cameraPermission.state.getState()) return { outcome: "denied" };
      return { outcome: "picked", bytes: drawPicture(pickCount++) };
    },
  };
}

function createFakeShareSheet({ fetch, connectivity }: StandInTools) {
  const lastShared = createStore<SharedItem | null>(() => null);
  const share = async (item: SharedItem) => lastShared.setState(item, true);
  return {
    lastShared,
    shareText: (content: string) => share({ content }),
    shareFile: share,
    async shareDownload({ url, headers, ...label }: Download) {
      const response = connectivity.state.getState() ? await fetch(url, { headers }) : null;
      if (!response?.ok) throw new UnreachableError("The download did not finish.");
      await share({ ...label, content: new Uint8Array(await response.arrayBuffer()) });
    },
  };
}
