import { zodResolver } from "@hookform/resolvers/zod";
import {
  nutritionPlan,
  PLAN_RANGE_KCAL,
  WATER_GOAL_RANGE_ML,
  type NutritionPlan,
} from "@stomp/contract/nutrition/schemas";
import { FormProvider, useForm, useFormContext } from "react-hook-form";
import { useTexts } from "../../i18n/wording";
import { FormNumber, FormText } from "../../ui/formFields";
import { FormSheet } from "../../ui/FormSheet";
import { Text } from "../../ui/Text";
import { MacroFields } from "./MacroFields";
import { mealTexts, nutritionPlanTexts, waterTexts } from "./texts";

type NutritionPlanFormProps = {
  plan: NutritionPlan;
  onSave(plan: NutritionPlan): Promise<unknown>;
};

export function NutritionPlanForm({ plan, onSave }: NutritionPlanFormProps) {
  const form = useForm({ resolver: zodResolver(nutritionPlan), defaultValues: plan });
  return (
    <FormSheet title={useTexts(nutritionPlanTexts)("dailyTargets")} form={form} onSave={onSave}>
      <FormProvider {...form}>
        <TargetFields />
      </FormProvider>
    </FormSheet>
  );
}

/** For any form whose values include a nutrition plan's. */
export function TargetFields() {
  const t = useTexts(nutritionPlanTexts);
  const nutrientName = useTexts(mealTexts);
  const { control } = useFormContext<NutritionPlan>();
  return (
    <>
      <FormNumber
        control={control}
        name="kcal"
        label={nutrientName("calories")}
        unit="kcal"
        range={PLAN_RANGE_KCAL}
        isWhole
      />
      <MacroFields isWhole />
      <Text variant="caption">{t("macroHint")}</Text>
      <FormNumber
        control={control}
        name="waterMl"
        label={useTexts(waterTexts)("water")}
        unit="L"
        scale={1000}
        range={WATER_GOAL_RANGE_ML}
        isWhole
      />
      <FormText control={control} name="notes" label={t("notes")} multiline />
    </>
  );
}
