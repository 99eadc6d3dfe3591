import { zodResolver } from "@hookform/resolvers/zod";
import {
  MACRO_RANGE_G,
  nutritionPlan,
  PLAN_RANGE_KCAL,
  WATER_GOAL_RANGE_ML,
  type NutritionPlan,
} from "@stomp/contract/nutrition/schemas";
import { MACROS } from "@stomp/rules/nutrition/nutrients";
import { FormProvider, useForm, useFormContext } from "react-hook-form";
import { useTexts } from "../../i18n/wording";
import { FormNumber, FormText } from "../../ui/formFields";
import { FormSheet } from "../../ui/FormSheet";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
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
      <Row align="flex-start">
        {MACROS.map((macro) => (
          <Column key={macro} fills>
            <FormNumber
              control={control}
              name={macro}
              label={nutrientName(macro)}
              unit="g"
              range={MACRO_RANGE_G}
              isWhole
            />
          </Column>
        ))}
      </Row>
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
