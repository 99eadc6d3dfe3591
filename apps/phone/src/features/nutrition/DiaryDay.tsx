import type { NutritionPlan } from "@stomp/contract/nutrition/schemas";
import {
  MACROS,
  nutrientsOfMeals,
  sumNutrients,
  targetsOf,
  type Nutrients,
} from "@stomp/rules/nutrition/nutrients";
import Utensils from "lucide-react-native/icons/utensils";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { ProgressRing } from "../../ui/charts/ProgressRing";
import { BigFigure, ProgressBar } from "../../ui/figures";
import { Icon, IconDisc } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Photo } from "../../ui/Photo";
import { EmptyState, SyncBadge } from "../../ui/states";
import { Text } from "../../ui/Text";
import { mealTexts } from "./texts";
import { dishName, type MealRecord } from "./useNutrition";

const MACRO_COLOURS = { proteinG: "violet", carbG: "orange", fatG: "blue" } as const;
const PICTURE_SIZE = 48;

type DiaryDayProps = { meals: MealRecord[]; plan: NutritionPlan; onOpen?(meal: MealRecord): void };

/** Anyone's meals of one day, against a plan. */
export function DiaryDay({ meals, plan, onOpen }: DiaryDayProps) {
  const t = useTexts(mealTexts);
  const format = useFormat();
  const eaten = nutrientsOfMeals(meals.map(({ body }) => body));
  const leftKcal = plan.kcal - eaten.kcal;
  const balance = { kcal: format.number(Math.abs(leftKcal)), target: format.number(plan.kcal) };
  return (
    <>
      <Card>
        <Row>
          <Column gap={0} fills>
            <BigFigure value={format.number(eaten.kcal)} unit="kcal" variant="numberLarge" />
            <Text variant="caption">{t(leftKcal >= 0 ? "kcalLeft" : "kcalOver", balance)}</Text>
          </Column>
          <ProgressRing fraction={eaten.kcal / plan.kcal} label={t("calories")} size={68}>
            <Icon icon={Utensils} colour="accent" />
          </ProgressRing>
        </Row>
        <MacroBars eaten={eaten} plan={plan} />
      </Card>
      {meals.length === 0 ? (
        <EmptyState icon={Utensils} title={t("noMeals")} body={onOpen && t("noMealsBody")} />
      ) : (
        <Card isFlush>
          {meals.map((meal) => (
            <MealRow key={meal.id} meal={meal} onPress={onOpen && (() => onOpen(meal))} />
          ))}
        </Card>
      )}
    </>
  );
}

export function MacroBars({ eaten, plan }: { eaten: Nutrients; plan: NutritionPlan }) {
  const t = useTexts(mealTexts);
  const format = useFormat();
  const targets = targetsOf(plan);
  return (
    <Row align="flex-start">
      {MACROS.map((macro) => (
        <Column key={macro} gap={4} fills>
          <Text variant="caption" isConfined numberOfLines={1}>
            {t(macro)}
          </Text>
          <ProgressBar
            fraction={eaten[macro] / targets[macro]}
            label={t(macro)}
            colour={MACRO_COLOURS[macro]}
          />
          <Text variant="tiny" isConfined>
            {t("gramsOf", {
              eaten: format.number(eaten[macro]),
              target: format.number(targets[macro]),
            })}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function MealRow({
  meal: { body, syncState },
  onPress,
}: {
  meal: MealRecord;
  onPress?(): void;
}) {
  const t = useTexts(mealTexts);
  const kcal = useFormat().number(sumNutrients(body.items).kcal);
  const picture = body.photoId ? (
    <Photo
      id={body.photoId}
      size="thumbnail"
      style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
    />
  ) : (
    <IconDisc icon={Utensils} colour="muted" size={PICTURE_SIZE} />
  );
  return (
    <ListRow
      title={t(body.slot)}
      detail={[dishName(body), body.items.length > 0 && t("kcal", { kcal })]
        .filter(Boolean)
        .join(" · ")}
      leading={picture}
      trailing={<SyncBadge state={syncState} />}
      onPress={onPress}
    />
  );
}
