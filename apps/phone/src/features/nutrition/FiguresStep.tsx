import { zodResolver } from "@hookform/resolvers/zod";
import { ITEM_RANGE_KCAL, mealItem, type MealItem } from "@stomp/contract/nutrition/schemas";
import { useEffect, type ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { FormNumber, FormText } from "../../ui/formFields";
import { Screen } from "../../ui/Screen";
import { MacroFields } from "./MacroFields";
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
  onDirtyChange(isDirty: boolean): void;
  onPick(item: MealItem): void;
};

export function FiguresStep({ actions, item, onDirtyChange, onPick }: FiguresStepProps) {
  const t = useTexts(foodTexts);
  const nutrientName = useTexts(mealTexts);
  const common = useTexts(commonTexts);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...item, grams: null },
  });
  const { control, handleSubmit } = form;
  const { isDirty } = form.formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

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
      <FormProvider {...form}>
        <MacroFields placeholder="0" />
      </FormProvider>
    </Screen>
  );
}
