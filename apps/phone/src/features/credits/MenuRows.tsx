import Coins from "lucide-react-native/icons/coins";
import Gift from "lucide-react-native/icons/gift";
import Handshake from "lucide-react-native/icons/handshake";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { ListRow } from "../../ui/ListRow";
import { useProfile } from "../account/profile";
import { partnerTexts } from "./partnerTexts";
import { creditTexts } from "./texts";

export function CreditsMenuRows() {
  const t = useTexts(creditTexts);
  const { navigate } = useAppNavigation();
  return (
    <>
      <ListRow icon={Coins} title={t("credits")} onPress={() => navigate("Credits")} />
      <ListRow icon={Gift} title={t("invite")} onPress={() => navigate("Referral")} />
      <ListRow
        icon={Handshake}
        title={useTexts(partnerTexts)("program")}
        onPress={() => navigate("Partner")}
      />
    </>
  );
}

export function ApplicationsMenuRow() {
  const t = useTexts(partnerTexts);
  const { navigate } = useAppNavigation();
  if (!useProfile()?.roles.includes("organiser")) return null;
  return (
    <ListRow
      icon={Handshake}
      title={t("applications")}
      onPress={() => navigate("PartnerApplications")}
    />
  );
}
