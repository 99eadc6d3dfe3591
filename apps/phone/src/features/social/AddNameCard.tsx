import UserPen from "lucide-react-native/icons/user-pen";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { useProfile } from "../account/profile";
import { socialTexts } from "./texts";

/** A new account has only a random handle, which no friend would search for. */
export function AddNameCard() {
  const t = useTexts(socialTexts);
  const navigation = useAppNavigation();
  const profile = useProfile();
  if (!profile || profile.displayName) return null;
  return (
    <Card isFlush>
      <ListRow
        icon={UserPen}
        iconColour="accent"
        title={t("addName")}
        detail={t("addNameDetail", { handle: profile.handle })}
        onPress={() => navigation.navigate("EditProfile")}
      />
    </Card>
  );
}
