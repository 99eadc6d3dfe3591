import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { recordingTexts } from "./texts";
import { useOfProgress } from "./useRecording";

export function StorageBanner() {
  const t = useTexts(recordingTexts);
  const isStored = useOfProgress((progress) => progress?.isStored ?? true);
  if (isStored) return null;
  return <Banner tone="danger" title={t("storageFull")} body={t("storageFullBody")} />;
}
