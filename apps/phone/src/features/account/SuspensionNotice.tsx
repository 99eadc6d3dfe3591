import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { useProfile } from "./profile";
import { accountTexts } from "./texts";

export function SuspensionNotice() {
  const t = useTexts(accountTexts);
  const reason = useProfile()?.suspensionReason;
  if (!reason) return null;
  return <Banner tone="danger" title={t("suspended")} body={t("suspendedBody", { reason })} />;
}
