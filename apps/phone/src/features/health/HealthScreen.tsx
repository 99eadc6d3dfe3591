import { cycleTrackingPreference } from "@stomp/contract/health/preferences";
import Footprints from "lucide-react-native/icons/footprints";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { usePreference, useSession } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { FoodCard } from "../nutrition/FoodCard";
import { WaterCard } from "../nutrition/WaterCard";
import { ReportsMenuRow } from "../reports/ReportsScreen";
import { BestTimeCard } from "./BestTimeCard";
import { CycleRow } from "./CycleScreen";
import { HealthSettingsButton } from "./HealthSettingsScreen";
import { MoodCard } from "./MoodCard";
import { healthTexts } from "./texts";
import { TrainingLoadCard } from "./TrainingLoadScreen";
import { useMovement } from "./useHealth";
import { WeightCard } from "./WeightCard";

export function HealthScreen({ navigation }: ScreenProps<"Health">) {
  const t = useTexts(healthTexts);
  const format = useFormat();
  const [tracksCycle] = usePreference(cycleTrackingPreference);
  const steps = useMovement(1).data?.[0]?.steps ?? 0;
  return (
    <Screen
      title={t("health")}
      actions={<HealthSettingsButton />}
      onRefresh={useSession().sync.run}
    >
      <WeightCard />
      <FoodCard />
      <WaterCard />
      <Row align="stretch">
        <TrainingLoadCard />
        <BestTimeCard />
      </Row>
      <MoodCard />
      <Card isFlush>
        {tracksCycle && <CycleRow />}
        <ListRow
          icon={Footprints}
          title={t("steps")}
          value={format.number(steps)}
          onPress={() => navigation.navigate("Steps")}
        />
        <ReportsMenuRow />
      </Card>
    </Screen>
  );
}

export function HealthMenuRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={HeartPulse}
      title={useTexts(healthTexts)("health")}
      onPress={() => navigation.navigate("Health")}
    />
  );
}
