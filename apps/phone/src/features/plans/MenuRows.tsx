import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { ListRow } from "../../ui/ListRow";
import { planTexts } from "./texts";

export function PlanMenuRows() {
  const t = useTexts(planTexts);
  const { navigate } = useAppNavigation();
  return (
    <>
      <ListRow icon={CalendarCheck} title={t("title")} onPress={() => navigate("Plan")} />
      <ListRow icon={Lightbulb} title={t("insightsView")} onPress={() => navigate("Insights")} />
    </>
  );
}
