import { phoneRecord, serverRecord } from "../sync/recordKind";
import { assignedNutritionPlan, dish, drink, meal, nutritionPlan } from "./schemas";

export const nutritionRecords = {
  meal: phoneRecord(meal),
  savedMeal: phoneRecord(dish),
  drink: phoneRecord(drink),
  /** The athlete's own, under `SOLE_ID`. */
  nutritionPlan: phoneRecord(nutritionPlan),
  /** While there is one, the latest sets the diary's targets in place of the athlete's own. */
  assignedNutritionPlan: serverRecord(assignedNutritionPlan),
};
