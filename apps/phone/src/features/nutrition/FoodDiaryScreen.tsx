import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { DayPager, GoToDayButton } from "../../ui/DayPager";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { useToday } from "../../ui/useNow";
import { DiaryDay } from "./DiaryDay";
import { NutritionPlanButton } from "./NutritionPlanScreen";
import { mealTexts } from "./texts";
import { useLogMeal, useMeals, useNutritionPlan } from "./useNutrition";

export function FoodDiaryScreen({ navigation }: ScreenProps<"FoodDiary">) {
  const t = useTexts(mealTexts);
  const [day, setDay] = useState(useToday());
  const meals = useMeals(day);
  const plan = useNutritionPlan();
  return (
    <Screen
      title={t("diary")}
      actions={
        <>
          <GoToDayButton day={day} onChange={setDay} />
          <NutritionPlanButton />
        </>
      }
      footer={<Button label={t("logMeal")} icon={Plus} onPress={useLogMeal(day)} />}
    >
      <DayPager day={day} onChange={setDay} />
      <Loaded query={meals}>
        {(meals) => (
          <DiaryDay
            meals={meals}
            plan={plan}
            onOpen={(meal) => navigation.navigate("Meal", meal)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
