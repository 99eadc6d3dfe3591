import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { shareTexts } from "./shareTexts";

/** The warning comes first, so that a small phone shows it without scrolling. */
export function PrivacyNotes() {
  const t = useTexts(shareTexts);
  return (
    <>
      <Banner tone="warning" title={t("newFinish")} body={t("newFinishBody")} />
      <Banner icon={MapPinOff} title={t("startIsHidden")} body={t("startIsHiddenBody")} />
    </>
  );
}
