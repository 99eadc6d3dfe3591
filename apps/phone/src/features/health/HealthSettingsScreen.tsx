import {
  activeKcalGoalPreference,
  cycleTrackingPreference,
  stepGoalPreference,
} from "@stomp/contract/health/preferences";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Flame from "lucide-react-native/icons/flame";
import Footprints from "lucide-react-native/icons/footprints";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Utensils from "lucide-react-native/icons/utensils";
import { usePreference } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ListRow, SwitchRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Select } from "../../ui/Select";
import { reminderTexts } from "../schedule/texts";
import { healthTexts } from "./texts";

const STEP_GOALS = [3000, 5000, 6000, 7000, 8000, 10_000, 12_000, 15_000, 20_000];
const KCAL_GOALS = [200, 300, 400, 500, 600, 800, 1000, 1500];

export function HealthSettingsScreen({ navigation }: ScreenProps<"HealthSettings">) {
  const t = useTexts(healthTexts);
  const format = useFormat();
  const [stepGoal, setStepGoal] = usePreference(stepGoalPreference);
  const [kcalGoal, setKcalGoal] = usePreference(activeKcalGoalPreference);
  const [tracksCycle, setTracksCycle] = usePreference(cycleTrackingPreference);
  const optionsOf = (goals: number[]) =>
    goals.map((value) => ({ value, label: format.number(value) }));
  return (
    <Screen title={t("settings")}>
      <Card isFlush>
        <Select
          label={t("steps")}
          icon={Footprints}
          options={optionsOf(STEP_GOALS)}
          value={stepGoal}
          onChange={setStepGoal}
        />
        <Select
          label={t("activeKcal")}
          icon={Flame}
          options={optionsOf(KCAL_GOALS)}
          value={kcalGoal}
          onChange={setKcalGoal}
        />
        <ListRow
          title={t("foodAndWater")}
          icon={Utensils}
          onPress={() => navigation.navigate("NutritionPlan")}
        />
      </Card>
      <Card isFlush>
        <ListRow
          title={useTexts(reminderTexts)("reminders")}
          icon={AlarmClock}
          onPress={() => navigation.navigate("Reminders")}
        />
        <SwitchRow
          title={t("trackCycle")}
          detail={t("trackCycleDetail")}
          icon={CalendarHeart}
          isOn={tracksCycle}
          onChange={setTracksCycle}
        />
      </Card>
    </Screen>
  );
}

export function HealthSettingsButton() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={SlidersHorizontal}
      label={useTexts(healthTexts)("settings")}
      onPress={() => navigation.navigate("HealthSettings")}
    />
  );
}
