import type { Dish, MealPlan, NutritionPlan } from "@stomp/contract/nutrition/schemas";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { groupBy, sumOf } from "@stomp/rules/lists";
import { MEAL_SLOTS, mealSlotAt } from "@stomp/rules/nutrition/nutrients";
import type { Day } from "@stomp/rules/time";
import { wallClockAt } from "@stomp/rules/wallClock";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalQuery, useRecords } from "../../data/hooks";
import { findRecord, listRecords, type LocalRecord, type SyncState } from "../../data/records";
import { useDevice } from "../../device/context";
import type { LocalDb } from "../../device/localDb";
import { useFormat } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";

export const DEFAULT_PLAN: NutritionPlan = {
  kcal: 2000,
  proteinG: null,
  carbG: null,
  fatG: null,
  waterMl: 2500,
  notes: "",
};
const RECENT_MEAL_COUNT = 40;

export type MealRecord = LocalRecord<"meal">;
export type ActivePlan = NutritionPlan & { professionalName?: string; meals?: MealPlan["meals"] };

export const NUTRITION_PLAN_TOPICS = ["nutritionPlan", "assignedNutritionPlan"];

/** The latest assigned plan, or else the athlete's own. */
export async function readNutritionPlan(db: LocalDb): Promise<ActivePlan> {
  const own = (await findRecord(db, "nutritionPlan", SOLE_ID))?.body;
  const assigned = (await listRecords(db, "assignedNutritionPlan")).map(({ body }) => body);
  return assigned.sort((a, b) => b.assignedAtMs - a.assignedAtMs)[0] ?? own ?? DEFAULT_PLAN;
}

export function useNutritionPlan(): ActivePlan {
  const plan = useLocalQuery({
    key: ["activeNutritionPlan"],
    topics: NUTRITION_PLAN_TOPICS,
    read: ({ db }) => readNutritionPlan(db),
  });
  return plan.data ?? DEFAULT_PLAN;
}

export function inMealOrder(meals: MealRecord[]): MealRecord[] {
  return MEAL_SLOTS.flatMap((slot) => meals.filter(({ body }) => body.slot === slot));
}

/** From breakfast to dinner, and within each in the order of saving. */
export function useMeals(day: Day): UseQueryResult<MealRecord[]> {
  return useLocalQuery({
    key: ["meals", day],
    topics: ["meal"],
    keepsLastResult: true,
    async read({ db }) {
      const meals = await listRecords(db, "meal", { days: { from: day, to: day } });
      return inMealOrder(meals.reverse());
    },
  });
}

/** The latest first. */
export function useDrinks(day: Day): UseQueryResult<LocalRecord<"drink">[]> {
  return useLocalQuery({
    key: ["drinks", day],
    topics: ["drink"],
    keepsLastResult: true,
    async read({ db }) {
      const drinks = await listRecords(db, "drink", { days: { from: day, to: day } });
      return drinks.sort((a, b) => b.body.atMs - a.body.atMs);
    },
  });
}

export function useWater(day: Day): { ml: number; goalMl: number; syncState: SyncState } {
  const drinks = useDrinks(day).data ?? [];
  return {
    ml: sumOf(drinks, ({ body }) => body.ml),
    goalMl: useNutritionPlan().waterMl,
    syncState: drinks.find(({ syncState }) => syncState !== "synced")?.syncState ?? "synced",
  };
}

/** What the athlete wrote, or else the kinds of food: "Rice, Beans". */
export function dishName({ text, items }: Dish): string {
  return text || items.map(({ name }) => name.split(",")[0]).join(", ");
}

/** The latest meal of each name. */
export function useRecentMeals(): MealRecord[] {
  const meals = useRecords("meal", { limit: RECENT_MEAL_COUNT }).data ?? [];
  const named = meals.filter(({ body }) => dishName(body) !== "");
  return [...groupBy(named, ({ body }) => dishName(body)).values()].map((alike) => alike[0]!);
}

export function useLogMeal(day: Day): () => void {
  const navigation = useAppNavigation();
  const { clock } = useDevice();
  const { timeZone } = useFormat();
  return () => {
    const slot = mealSlotAt(wallClockAt(clock.nowMs(), timeZone).minuteOfDay);
    navigation.navigate("Meal", { body: { day, slot, text: "", items: [], photoId: null } });
  };
}
