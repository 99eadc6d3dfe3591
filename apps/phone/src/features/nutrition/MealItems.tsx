import { MAX_MEAL_ITEMS, type MealItem } from "@stomp/contract/nutrition/schemas";
import { sumNutrients } from "@stomp/rules/nutrition/nutrients";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { Divider } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { FoodPicker } from "./FoodPicker";
import { NutrientStats } from "./NutrientStats";
import { foodTexts, mealTexts } from "./texts";

type MealItemsProps = { value: MealItem[]; onChange(items: MealItem[]): void };

export function MealItems({ value: items, onChange }: MealItemsProps) {
  const t = useTexts(mealTexts);
  const addFood = useTexts(foodTexts)("addFood");
  const format = useFormat();
  // One past the last item adds a new one.
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function replace(index: number, replacement: MealItem[]): void {
    onChange([...items.slice(0, index), ...replacement, ...items.slice(index + 1)]);
    setOpenIndex(null);
  }

  return (
    <>
      <Card isFlush>
        {items.map(({ name, grams, kcal }, index) => (
          <ListRow
            key={index}
            title={name}
            detail={grams === null ? undefined : t("grams", { grams: format.number(grams) })}
            value={t("kcal", { kcal: format.number(kcal) })}
            onPress={() => setOpenIndex(index)}
          />
        ))}
        {items.length < MAX_MEAL_ITEMS && (
          <ListRow
            title={addFood}
            icon={Plus}
            iconColour="accent"
            onPress={() => setOpenIndex(items.length)}
          />
        )}
        {items.length > 0 && (
          <>
            <Divider />
            <NutrientStats nutrients={sumNutrients(items)} />
          </>
        )}
      </Card>
      {openIndex !== null && (
        <FoodPicker
          item={items[openIndex]}
          onPick={(item) => replace(openIndex, [item])}
          onRemove={() => replace(openIndex, [])}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
