import type { Dish, MealPlan } from "@stomp/contract/nutrition/schemas";
import { MEAL_SLOTS, sumNutrients } from "@stomp/rules/nutrition/nutrients";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card, Section } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { mealTexts, nutritionPlanTexts } from "./texts";
import { dishName } from "./useNutrition";

export function PlannedMeals({ meals }: { meals: MealPlan["meals"] }) {
  const t = useTexts(mealTexts);
  const title = useTexts(nutritionPlanTexts)("meals");
  const format = useFormat();
  const slots = MEAL_SLOTS.filter((slot) => dishName(meals[slot]) !== "");
  if (slots.length === 0) return null;

  function describe({ text, items }: Dish): { detail: string; value?: string } {
    if (items.length === 0) return { detail: text };
    const foods = items.map(({ name, grams }) =>
      grams === null ? name : `${name} · ${t("grams", { grams: format.number(grams) })}`,
    );
    return {
      detail: [text, ...foods].join("\n").trim(),
      value: t("kcal", { kcal: format.number(sumNutrients(items).kcal) }),
    };
  }

  return (
    <Section title={title}>
      <Card isFlush>
        {slots.map((slot) => (
          <ListRow key={slot} title={t(slot)} {...describe(meals[slot])} />
        ))}
      </Card>
    </Section>
  );
}
