import { zodResolver } from "@hookform/resolvers/zod";
import { mealItem, PORTION_RANGE_G, type MealItem } from "@stomp/contract/nutrition/schemas";
import { scaleNutrients, type Food } from "@stomp/rules/nutrition/nutrients";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { FormNumber } from "../../ui/formFields";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { Text } from "../../ui/Text";
import { NutrientStats } from "./NutrientStats";
import { foodTexts } from "./texts";

const USUAL_GRAMS = 100;

type PortionStepProps = {
  actions: ReactNode;
  food: Food;
  firstGrams?: number | null;
  onPick(item: MealItem): void;
};

export function PortionStep({ actions, food, firstGrams, onPick }: PortionStepProps) {
  const t = useTexts(foodTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  // The unit after the last portion is the gram.
  const [unitIndex, setUnitIndex] = useState(0);
  const units = [...food.portions.map(({ name }) => name), t("gramUnit")];
  const portion = food.portions[unitIndex];
  const unitGrams = portion?.grams ?? 1;
  const firstAmountOf = (index: number) => (food.portions[index] ? 1 : (firstGrams ?? USUAL_GRAMS));

  const isValid = (amount: number) => mealItem.safeParse(itemOf(food, amount * unitGrams)).success;
  const form = useForm({
    resolver: zodResolver(z.object({ amount: z.number().refine(isValid) })),
    defaultValues: { amount: firstAmountOf(0) },
  });
  const item = itemOf(food, (useWatch({ control: form.control, name: "amount" }) || 0) * unitGrams);

  function changeUnit(index: number): void {
    setUnitIndex(index);
    form.reset({ amount: firstAmountOf(index) });
  }

  return (
    <Screen
      title={t("portion")}
      actions={actions}
      footer={<Button label={common("done")} onPress={form.handleSubmit(() => onPick(item))} />}
    >
      <Text variant="heading">{food.name}</Text>
      <NutrientStats nutrients={item} />
      {units.length > 1 && (
        <Segmented
          options={units.map((label, value) => ({ label, value }))}
          value={unitIndex}
          onChange={changeUnit}
        />
      )}
      <FormNumber
        control={form.control}
        name="amount"
        label={t("amount")}
        unit={portion ? `× ${format.number(portion.grams)} g` : "g"}
        range={{ min: PORTION_RANGE_G.min, max: PORTION_RANGE_G.max / unitGrams }}
        selectTextOnFocus
        isLeading
      />
    </Screen>
  );
}

function itemOf({ name, per100G }: Food, grams: number): MealItem {
  return { name, grams, ...scaleNutrients(per100G, grams / 100) };
}
