import { zodResolver } from "@hookform/resolvers/zod";
import { mealPlan, type MealPlan } from "@stomp/contract/nutrition/schemas";
import { MEAL_SLOTS, nutrientsOfMeals, type MealSlot } from "@stomp/rules/nutrition/nutrients";
import Files from "lucide-react-native/icons/files";
import { useState } from "react";
import {
  FormProvider,
  useForm,
  useFormContext,
  useWatch,
  type UseFormReturn,
} from "react-hook-form";
import { useRecords, useSession } from "../../../data/hooks";
import { saveRecords } from "../../../data/records";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Card, Section } from "../../../ui/Card";
import { useConfirm } from "../../../ui/feedback";
import { FormText } from "../../../ui/formFields";
import { FormSheet, useField } from "../../../ui/FormSheet";
import { Select } from "../../../ui/Select";
import { Text } from "../../../ui/Text";
import { MealItems } from "../../nutrition/MealItems";
import { NutrientStats } from "../../nutrition/NutrientStats";
import { TargetFields } from "../../nutrition/NutritionPlanForm";
import { mealTexts, nutritionPlanTexts } from "../../nutrition/texts";
import { DEFAULT_PLAN } from "../../nutrition/useNutrition";
import { useSend } from "../hooks";
import { careTexts } from "../texts/care";

const BLANK_DISH = { text: "", items: [] };
const BLANK_PLAN: MealPlan = {
  ...DEFAULT_PLAN,
  name: "",
  meals: { breakfast: BLANK_DISH, lunch: BLANK_DISH, snack: BLANK_DISH, dinner: BLANK_DISH },
};

function useMealPlanForm(plan: MealPlan | null): UseFormReturn<MealPlan> {
  return useForm({ resolver: zodResolver(mealPlan), defaultValues: plan ?? BLANK_PLAN });
}

export function ClientMealPlanSheet({ route }: ScreenProps<"ClientMealPlan">) {
  const { linkId, plan } = route.params;
  const t = useTexts(careTexts);
  const send = useSend();
  const confirm = useConfirm();
  const form = useMealPlanForm(plan);
  const { isDirty } = form.formState;
  const templates = useRecords("mealPlanTemplate").data ?? [];
  const [templateId, setTemplateId] = useState("");
  const assign = (plan: MealPlan | null) => send(({ pro }) => pro.setMealPlan({ linkId, plan }));

  async function startFrom(id: string): Promise<void> {
    const question = { title: t("replaceTitle"), confirmLabel: t("replace"), isDestructive: true };
    if (isDirty && !(await confirm(question))) return;
    setTemplateId(id);
    form.reset(templates.find((template) => template.id === id)?.body, { keepDefaultValues: true });
  }

  return (
    <FormSheet
      title={useTexts(nutritionPlanTexts)("plan")}
      form={form}
      onSave={assign}
      onDelete={plan ? () => assign(null) : undefined}
    >
      {templates.length > 0 && (
        <Card isFlush>
          <Select
            label={t("template")}
            icon={Files}
            options={templates.map(({ id, body }) => ({ value: id, label: body.name }))}
            value={templateId}
            onChange={startFrom}
          />
        </Card>
      )}
      <MealPlanFields form={form} />
    </FormSheet>
  );
}

export function TemplateSheet({ route: { params } }: ScreenProps<"MealPlanTemplate">) {
  const session = useSession();
  const form = useMealPlanForm(params.plan);
  const [id] = useState(() => params.id ?? session.device.newId());
  const store = (body: MealPlan | null) =>
    saveRecords(session, [{ kind: "mealPlanTemplate", id, body }]);
  return (
    <FormSheet
      title={useTexts(careTexts)("template")}
      form={form}
      onSave={store}
      onDelete={params.id ? () => store(null) : undefined}
    >
      <MealPlanFields form={form} />
    </FormSheet>
  );
}

function MealPlanFields({ form }: { form: UseFormReturn<MealPlan> }) {
  const t = useTexts(careTexts);
  const planned = nutrientsOfMeals(
    Object.values(useWatch({ control: form.control, name: "meals" })),
  );
  return (
    <FormProvider {...form}>
      <FormText control={form.control} name="name" label={t("planName")} />
      <TargetFields />
      <Text variant="heading">{useTexts(nutritionPlanTexts)("meals")}</Text>
      {MEAL_SLOTS.map((slot) => (
        <DishFields key={slot} slot={slot} />
      ))}
      {planned.kcal > 0 && (
        <Section title={t("mealsAddUpTo")}>
          <NutrientStats nutrients={planned} />
        </Section>
      )}
    </FormProvider>
  );
}

function DishFields({ slot }: { slot: MealSlot }) {
  const { control } = useFormContext<MealPlan>();
  return (
    <>
      <FormText control={control} name={`meals.${slot}.text`} label={useTexts(mealTexts)(slot)} />
      <MealItems {...useField(control, `meals.${slot}.items`)} />
    </>
  );
}
