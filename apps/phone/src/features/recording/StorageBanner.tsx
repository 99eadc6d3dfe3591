import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { recordingTexts } from "./texts";
import { useProgress } from "./useRecording";

export function StorageBanner() {
  const t = useTexts(recordingTexts);
  const progress = useProgress();
  if (!progress || progress.isStored) return null;
  return <Banner tone="danger" title={t("storageFull")} body={t("storageFullBody")} />;
}
