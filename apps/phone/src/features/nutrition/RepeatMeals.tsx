import type { Dish } from "@stomp/contract/nutrition/schemas";
import { sumNutrients, type MealSlot } from "@stomp/rules/nutrition/nutrients";
import BookmarkX from "lucide-react-native/icons/bookmark-x";
import { useRecords, useSaveRecord } from "../../data/hooks";
import type { LocalRecord } from "../../data/records";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { IconButton } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { useConfirm } from "../../ui/feedback";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { mealTexts, nutritionPlanTexts } from "./texts";
import { dishName, useNutritionPlan, useRecentMeals } from "./useNutrition";

const SHOWN_RECENT_COUNT = 5;

type Picks = { onPick(dish: Dish): void };

/** The assigned plan's meal, saved meals, then recent ones with those of the same time of day first. */
export function RepeatMeals({ slot, onPick }: Picks & { slot: MealSlot }) {
  const t = useTexts(mealTexts);
  const planTitle = useTexts(nutritionPlanTexts)("fromPlan");
  const planned = useNutritionPlan().meals?.[slot];
  const saved = useRecords("savedMeal").data ?? [];
  const savedNames = new Set(saved.map(({ body }) => dishName(body)));
  const recent = useRecentMeals()
    .filter(({ body }) => !savedNames.has(dishName(body)))
    .sort((a, b) => Number(b.body.slot === slot) - Number(a.body.slot === slot))
    .slice(0, SHOWN_RECENT_COUNT);
  return (
    <>
      {planned && dishName(planned) !== "" && (
        <Section title={planTitle}>
          <Card isFlush>
            <DishRow dish={planned} onPick={onPick} />
          </Card>
        </Section>
      )}
      {saved.length > 0 && (
        <Section title={t("savedMeals")}>
          <Card isFlush>
            {saved.map((record) => (
              <SavedMealRow key={record.id} record={record} onPick={onPick} />
            ))}
          </Card>
        </Section>
      )}
      {recent.length > 0 && (
        <Section title={t("recentMeals")}>
          <Card isFlush>
            {recent.map(({ id, body }) => (
              <DishRow key={id} dish={body} onPick={onPick} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

function SavedMealRow({
  record: { id, body },
  onPick,
}: Picks & { record: LocalRecord<"savedMeal"> }) {
  const title = useTexts(mealTexts)("forgetMeal", { name: dishName(body) });
  const confirmLabel = useTexts(commonTexts)("remove");
  const confirm = useConfirm();
  const save = useSaveRecord();

  async function forget(): Promise<void> {
    if (await confirm({ title, confirmLabel, isDestructive: true }))
      save.mutate({ kind: "savedMeal", id, body: null });
  }

  return (
    <Row gap={0}>
      <Column fills>
        <DishRow dish={body} onPick={onPick} />
      </Column>
      <IconButton icon={BookmarkX} label={title} variant="plain" onPress={() => void forget()} />
    </Row>
  );
}

function DishRow({ dish, onPick }: Picks & { dish: Dish }) {
  const t = useTexts(mealTexts);
  const kcal = useFormat().number(sumNutrients(dish.items).kcal);
  const value = dish.items.length > 0 ? t("kcal", { kcal }) : undefined;
  return (
    <ListRow title={dishName(dish)} value={value} trailing={false} onPress={() => onPick(dish)} />
  );
}
