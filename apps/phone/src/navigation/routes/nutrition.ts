import type { Drink, Meal, NutritionPlan } from "@stomp/contract/nutrition/schemas";

// A sheet starts from `body`, and adds an entry unless it is given the id of one.
export type NutritionRoutes = {
  FoodDiary: undefined;
  Meal: { id?: string; body: Meal };
  Water: undefined;
  Drink: { id?: string; body: Drink };
  NutritionPlan: undefined;
  OwnNutritionPlan: { body: NutritionPlan };
};
