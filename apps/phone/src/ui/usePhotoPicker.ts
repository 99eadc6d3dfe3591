import { useMutation } from "@tanstack/react-query";
import { useSession } from "../data/hooks";
import { keepPhoto } from "../data/photos";
import type { PhotoSource } from "../device/media";
import { commonTexts } from "../i18n/commonTexts";
import { useTexts } from "../i18n/wording";
import { useConfirm } from "./feedback";
import { photoTexts } from "./photoTexts";
import { useToast } from "./Toast";

type PhotoPicking = { pick(source: PhotoSource): void; isPicking: boolean };

/** Opens the camera or the library, keeps the photo for upload and hands over its id. */
export function usePhotoPicker(onPicked: (id: string) => void): PhotoPicking {
  const t = useTexts(photoTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const confirm = useConfirm();
  const toast = useToast();

  async function offerSettings(): Promise<void> {
    const question = {
      title: t("deniedTitle"),
      message: t("deniedBody"),
      confirmLabel: common("openSettings"),
    };
    if (await confirm(question)) await session.device.openSystemSettings();
  }

  const picking = useMutation({
    async mutationFn(source: PhotoSource) {
      const photo = await session.device.photoPicker.pick(source);
      if (photo.outcome === "picked") onPicked(await keepPhoto(session, photo.bytes));
      if (photo.outcome === "denied") await offerSettings();
      if (photo.outcome === "noCamera") toast(t("noCamera"));
    },
  });
  return { pick: (source) => picking.mutate(source), isPicking: picking.isPending };
}
