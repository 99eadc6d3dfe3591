import { zodResolver } from "@hookform/resolvers/zod";
import {
  ITEM_RANGE_KCAL,
  MACRO_RANGE_G,
  mealItem,
  type MealItem,
} from "@stomp/contract/nutrition/schemas";
import { MACROS } from "@stomp/rules/nutrition/nutrients";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { FormNumber, FormText } from "../../ui/formFields";
import { Screen } from "../../ui/Screen";
import { foodTexts, mealTexts } from "./texts";

const macroOrNone = mealItem.shape.fatG.nullish().transform((grams) => grams ?? 0);
const formSchema = mealItem.extend({
  proteinG: macroOrNone,
  carbG: macroOrNone,
  fatG: macroOrNone,
});

type FiguresStepProps = {
  actions: ReactNode;
  item: Partial<MealItem>;
  onPick(item: MealItem): void;
};

export function FiguresStep({ actions, item, onPick }: FiguresStepProps) {
  const t = useTexts(foodTexts);
  const nutrientName = useTexts(mealTexts);
  const common = useTexts(commonTexts);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...item, grams: null },
  });
  return (
    <Screen
      title={t("typeFigures")}
      actions={actions}
      footer={<Button label={common("done")} onPress={handleSubmit((typed) => onPick(typed))} />}
    >
      <FormText control={control} name="name" label={t("name")} />
      <FormNumber
        control={control}
        name="kcal"
        label={nutrientName("calories")}
        unit="kcal"
        range={ITEM_RANGE_KCAL}
      />
      {MACROS.map((macro) => (
        <FormNumber
          key={macro}
          control={control}
          name={macro}
          label={nutrientName(macro)}
          placeholder="0"
          unit="g"
          range={MACRO_RANGE_G}
        />
      ))}
    </Screen>
  );
}
