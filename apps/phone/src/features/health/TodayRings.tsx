import { activeKcalGoalPreference, stepGoalPreference } from "@stomp/contract/health/preferences";
import Droplet from "lucide-react-native/icons/droplet";
import Flame from "lucide-react-native/icons/flame";
import Footprints from "lucide-react-native/icons/footprints";
import { usePreference } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { ProgressRing } from "../../ui/charts/ProgressRing";
import { Icon, type IconSource } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import type { ColourName } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { useToday } from "../../ui/useNow";
import { useWater } from "../nutrition/useNutrition";
import { litresFigure } from "../nutrition/WaterCard";
import { healthTexts } from "./texts";
import { useMovement } from "./useHealth";

export function TodayRings() {
  const t = useTexts(healthTexts);
  const format = useFormat();
  const { steps = 0, activeKcal = 0 } = useMovement(1).data?.[0] ?? {};
  const [stepGoal] = usePreference(stepGoalPreference);
  const [kcalGoal] = usePreference(activeKcalGoalPreference);
  const { ml, goalMl } = useWater(useToday());
  return (
    <Card>
      <Row gap={0} align="flex-start">
        <Ring
          opens="Steps"
          icon={Footprints}
          colour="accent"
          fraction={steps / stepGoal}
          value={format.number(steps)}
          label={t("stepsUnit")}
        />
        <Ring
          opens="Calories"
          icon={Flame}
          colour="orange"
          fraction={activeKcal / kcalGoal}
          value={format.number(activeKcal)}
          label={t("activeKcalUnit")}
        />
        <Ring
          opens="Water"
          icon={Droplet}
          colour="blue"
          fraction={ml / goalMl}
          value={`${litresFigure(format, ml)} L`}
          label={t("water")}
        />
      </Row>
    </Card>
  );
}

type RingProps = {
  opens: "Steps" | "Calories" | "Water";
  icon: IconSource;
  colour: ColourName;
  fraction: number;
  value: string;
  label: string;
};

function Ring({ opens, icon, colour, fraction, value, label }: RingProps) {
  const navigation = useAppNavigation();
  const progress = useTexts(healthTexts)("ofGoal", { percent: useFormat().percent(fraction) });
  return (
    <Touchable
      label={`${value} ${label}, ${progress}`}
      onPress={() => navigation.navigate(opens)}
      style={{ flex: 1, alignItems: "center" }}
    >
      <ProgressRing fraction={fraction} label={label} colour={colour}>
        <Icon icon={icon} colour={colour} />
      </ProgressRing>
      <Text variant="numberSmall" style={{ marginTop: 4 }}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}
