import { zodResolver } from "@hookform/resolvers/zod";
import { meal, type Dish, type Meal } from "@stomp/contract/nutrition/schemas";
import { MEAL_SLOTS } from "@stomp/rules/nutrition/nutrients";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useSession } from "../../data/hooks";
import { listRecords, saveRecords } from "../../data/records";
import type { Session } from "../../data/session";
import { useEntryEditor } from "../../data/useEntryEditor";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { DayField } from "../../ui/dateFields";
import { dayTexts } from "../../ui/DayPager";
import { FormSheet, useField } from "../../ui/FormSheet";
import { SwitchRow } from "../../ui/ListRow";
import { PhotoField } from "../../ui/PhotoField";
import { Segmented } from "../../ui/Segmented";
import { TextField } from "../../ui/TextField";
import { useToday } from "../../ui/useNow";
import { MealItems } from "./MealItems";
import { RepeatMeals } from "./RepeatMeals";
import { mealTexts } from "./texts";
import { dishName } from "./useNutrition";

export function MealSheet({ route: { params } }: ScreenProps<"Meal">) {
  const t = useTexts(mealTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const editor = useEntryEditor("meal", params.id);
  const form = useForm({ resolver: zodResolver(meal), defaultValues: params.body });
  const text = useField(form.control, "text");
  const items = useField(form.control, "items");
  const slot = useField(form.control, "slot");
  const [isKept, setIsKept] = useState(false);
  const isBlank = text.value.trim() === "" && items.value.length === 0;
  const textProblem = isBlank ? t("emptyMeal") : common("tooLong");

  function repeat(dish: Dish): void {
    items.onChange(dish.items);
    text.onChange(dish.text);
  }

  async function save(eaten: Meal): Promise<void> {
    await editor.onSave(eaten);
    if (isKept && !isBlank) await keepDish(session, eaten);
  }

  return (
    <FormSheet
      title={t(params.id ? "editMeal" : "logMeal")}
      form={form}
      onSave={save}
      onDelete={editor.onDelete}
    >
      <Segmented options={MEAL_SLOTS.map((value) => ({ value, label: t(value) }))} {...slot} />
      <TextField
        label={t("description")}
        value={text.value}
        onChangeText={text.onChange}
        error={form.formState.errors.text && textProblem}
      />
      <MealItems {...items} />
      <PhotoField {...useField(form.control, "photoId")} />
      {isBlank && <RepeatMeals slot={slot.value} onPick={repeat} />}
      <Card isFlush>
        <DayField
          label={useTexts(dayTexts)("day")}
          max={useToday()}
          {...useField(form.control, "day")}
        />
        {!isBlank && (
          <SwitchRow title={t("keepMeal")} icon={Bookmark} isOn={isKept} onChange={setIsKept} />
        )}
      </Card>
    </FormSheet>
  );
}

/** It replaces a saved meal of the same name. */
async function keepDish(session: Session, dish: Dish): Promise<void> {
  const saved = await listRecords(session.db, "savedMeal");
  const id =
    saved.find(({ body }) => dishName(body) === dishName(dish))?.id ?? session.device.newId();
  await saveRecords(session, [{ kind: "savedMeal", id, body: dish }]);
}
