import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { targetsOf } from "@stomp/rules/nutrition/nutrients";
import Droplet from "lucide-react-native/icons/droplet";
import NotebookText from "lucide-react-native/icons/notebook-text";
import Target from "lucide-react-native/icons/target";
import { useSession } from "../../data/hooks";
import { saveRecords } from "../../data/records";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { Button, IconButton } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { NutrientStats } from "./NutrientStats";
import { NutritionPlanForm } from "./NutritionPlanForm";
import { PlannedMeals } from "./PlannedMeals";
import { nutritionPlanTexts, waterTexts } from "./texts";
import { useNutritionPlan } from "./useNutrition";
import { litresFigure } from "./WaterCard";

export function NutritionPlanScreen({ navigation }: ScreenProps<"NutritionPlan">) {
  const t = useTexts(nutritionPlanTexts);
  const water = useTexts(waterTexts);
  const { professionalName, meals, ...plan } = useNutritionPlan();
  const litres = litresFigure(useFormat(), plan.waterMl);
  const edit = () => navigation.navigate("OwnNutritionPlan", { body: plan });
  return (
    <Screen
      title={t("plan")}
      footer={!professionalName && <Button label={t("editTargets")} onPress={edit} />}
    >
      {professionalName ? (
        <Banner title={t("assignedBy", { name: professionalName })} body={t("assignedBody")} />
      ) : null}
      <Section title={t("dailyTargets")}>
        <NutrientStats nutrients={targetsOf(plan)} />
      </Section>
      <Card isFlush>
        <ListRow
          title={water("water")}
          icon={Droplet}
          iconColour="blue"
          value={water("litres", { litres })}
        />
        {plan.notes ? <ListRow title={t("notes")} icon={NotebookText} detail={plan.notes} /> : null}
      </Card>
      {meals && <PlannedMeals meals={meals} />}
    </Screen>
  );
}

export function OwnNutritionPlanSheet({ route }: ScreenProps<"OwnNutritionPlan">) {
  const session = useSession();
  return (
    <NutritionPlanForm
      plan={route.params.body}
      onSave={(body) => saveRecords(session, [{ kind: "nutritionPlan", id: SOLE_ID, body }])}
    />
  );
}

export function NutritionPlanButton() {
  const navigation = useAppNavigation();
  const label = useTexts(nutritionPlanTexts)("plan");
  return (
    <IconButton icon={Target} label={label} onPress={() => navigation.navigate("NutritionPlan")} />
  );
}
