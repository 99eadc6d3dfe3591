import type { Category } from "@stomp/rules/professionals/sharing";
import Footprints from "lucide-react-native/icons/footprints";
import Lock from "lucide-react-native/icons/lock";
import Scale from "lucide-react-native/icons/scale";
import Utensils from "lucide-react-native/icons/utensils";
import Zap from "lucide-react-native/icons/zap";
import { useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import type { IconSource } from "../../../ui/Icon";
import { ListRow } from "../../../ui/ListRow";
import { sharingTexts } from "../texts/sharing";

export const CATEGORY_ICONS: Record<Category, IconSource> = {
  activities: Zap,
  weight: Scale,
  food: Utensils,
  steps: Footprints,
};

/** Says why a category has nothing to show. */
export function AbsentCategory({ category, isShared }: { category: Category; isShared: boolean }) {
  const t = useTexts(sharingTexts);
  return (
    <Card isFlush>
      <ListRow
        icon={isShared ? CATEGORY_ICONS[category] : Lock}
        title={t(category)}
        value={t(isShared ? "nothingLogged" : "notShared")}
      />
    </Card>
  );
}
