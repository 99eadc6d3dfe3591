import { FoodDiaryScreen } from "../../features/nutrition/FoodDiaryScreen";
import { MealSheet } from "../../features/nutrition/MealSheet";
import {
  NutritionPlanScreen,
  OwnNutritionPlanSheet,
} from "../../features/nutrition/NutritionPlanScreen";
import { DrinkSheet, WaterScreen } from "../../features/nutrition/WaterScreen";
import type { Area } from "./area";

export const nutrition: Area = {
  screens: { FoodDiary: FoodDiaryScreen, Water: WaterScreen, NutritionPlan: NutritionPlanScreen },
  sheets: { Meal: MealSheet, Drink: DrinkSheet, OwnNutritionPlan: OwnNutritionPlanSheet },
};
