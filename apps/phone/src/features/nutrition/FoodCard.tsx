import { nutrientsOfMeals } from "@stomp/rules/nutrition/nutrients";
import Plus from "lucide-react-native/icons/plus";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Divider, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useToday } from "../../ui/useNow";
import { MacroBars, MealRow } from "./DiaryDay";
import { mealTexts } from "./texts";
import { useLogMeal, useMeals, useNutritionPlan } from "./useNutrition";

export function FoodCard() {
  const t = useTexts(mealTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const meals = useMeals(today).data ?? [];
  const plan = useNutritionPlan();
  const eaten = nutrientsOfMeals(meals.map(({ body }) => body));
  // A meal that is still unsent is the one just logged, whatever its time of day.
  const latest = meals.filter(({ syncState }) => syncState !== "synced").at(-1) ?? meals.at(-1);
  return (
    <Card isFlush>
      <Touchable
        onPress={() => navigation.navigate("FoodDiary")}
        style={{ gap: 8, padding: 16, paddingBottom: latest ? 0 : 16 }}
      >
        <Row gap={0} justify="space-between" wraps>
          <Text variant="heading">{t("food")}</Text>
          <Text variant="caption">
            {t("kcalOf", { eaten: format.number(eaten.kcal), target: format.number(plan.kcal) })}
          </Text>
        </Row>
        <MacroBars eaten={eaten} plan={plan} />
      </Touchable>
      {latest && <MealRow meal={latest} onPress={() => navigation.navigate("Meal", latest)} />}
      <Divider />
      <Button label={t("logMeal")} icon={Plus} variant="plain" onPress={useLogMeal(today)} />
    </Card>
  );
}
