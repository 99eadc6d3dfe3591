import { useEffect, useEffectEvent } from "react";
import { useSession } from "../../data/hooks";
import type { ChosenFile } from "../../device/imports";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { useConfirm } from "../../ui/feedback";
import { importFiles } from "./fileImports";
import { fileTexts } from "./fileTexts";

/** Takes the files that other apps open with this one. It asks first, since one may be a friend's. */
export function OpenedFiles(): null {
  const t = useTexts(fileTexts);
  const session = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  const offer = useEffectEvent(async (file: ChosenFile) => {
    const question = { title: t("openedTitle"), message: file.name, confirmLabel: t("import") };
    if (!(await confirm(question))) return;
    importFiles(session, [file]);
    navigation.navigate("FileImports");
  });
  useEffect(() => session.device.files.onOpened(offer), [session]);
  return null;
}
