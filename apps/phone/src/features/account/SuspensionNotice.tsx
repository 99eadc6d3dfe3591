import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { useProfile } from "./profile";
import { accountTexts } from "./texts";

export function SuspensionNotice() {
  const t = useTexts(accountTexts);
  const navigation = useAppNavigation();
  const reason = useProfile()?.suspensionReason;
  if (!reason) return null;
  return (
    <Banner
      tone="danger"
      title={t("suspended")}
      body={t("suspendedBody", { reason })}
      action={{ label: t("writeToSupport"), onPress: () => navigation.navigate("Support") }}
    />
  );
}
