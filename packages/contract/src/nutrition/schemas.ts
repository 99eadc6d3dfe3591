import { MEAL_SLOTS } from "@stomp/rules/nutrition/nutrients";
import * as z from "zod";
import { day, id, instantMs, integerIn, numberIn, text } from "../common";

export const MAX_MEAL_ITEMS = 40;
export const MAX_FOOD_NAME_LENGTH = 140;
export const PORTION_RANGE_G = { min: 0.1, max: 5000 };
export const ITEM_RANGE_KCAL = { min: 0, max: 50_000 };
export const MACRO_RANGE_G = { min: 0, max: 5000 };
export const DRINK_RANGE_ML = { min: 10, max: 3000 };
export const PLAN_RANGE_KCAL = { min: 1000, max: 8000 };
export const WATER_GOAL_RANGE_ML = { min: 500, max: 8000 };

export const mealItem = z.object({
  name: text(MAX_FOOD_NAME_LENGTH).min(1),
  /** Null for an item whose figures were typed. */
  grams: numberIn(PORTION_RANGE_G).nullable(),
  kcal: numberIn(ITEM_RANGE_KCAL),
  proteinG: numberIn(MACRO_RANGE_G),
  carbG: numberIn(MACRO_RANGE_G),
  fatG: numberIn(MACRO_RANGE_G),
});
export type MealItem = z.infer<typeof mealItem>;

/** What is eaten again when a meal is repeated. */
export const dish = z.object({ text: text(500), items: z.array(mealItem).max(MAX_MEAL_ITEMS) });
export type Dish = z.infer<typeof dish>;

export const meal = dish
  .extend({ day, slot: z.enum(MEAL_SLOTS), photoId: id.nullable() })
  .refine(({ text, items, photoId }) => text !== "" || items.length > 0 || photoId !== null, {
    path: ["text"],
    message: "A meal needs a text, an item or a photo",
  });
export type Meal = z.infer<typeof meal>;

export const drink = z.object({ day, atMs: instantMs, ml: integerIn(DRINK_RANGE_ML) });
export type Drink = z.infer<typeof drink>;

/** A day's targets. A macro that is null follows from the calories. */
export const nutritionPlan = z.object({
  kcal: numberIn(PLAN_RANGE_KCAL),
  proteinG: numberIn(MACRO_RANGE_G).nullable(),
  carbG: numberIn(MACRO_RANGE_G).nullable(),
  fatG: numberIn(MACRO_RANGE_G).nullable(),
  waterMl: numberIn(WATER_GOAL_RANGE_ML),
  notes: text(2000),
});
export type NutritionPlan = z.infer<typeof nutritionPlan>;

/** Targets, and what to eat at each meal of the day. A blank dish is left to the athlete. */
export const mealPlan = nutritionPlan.extend({
  name: text(80).min(1),
  meals: z.record(z.enum(MEAL_SLOTS), dish),
});
export type MealPlan = z.infer<typeof mealPlan>;

export const assignedNutritionPlan = mealPlan.extend({
  professionalName: z.string(),
  assignedAtMs: instantMs,
});

/** The digits under an EAN or UPC barcode, as people type them. */
export const barcode = z
  .string()
  .transform((typed) => typed.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d{8,14}$/));
