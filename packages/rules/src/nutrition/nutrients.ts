import { sumOf } from "../lists";

export const MEAL_SLOTS = ["breakfast", "lunch", "snack", "dinner"] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const MACROS = ["proteinG", "carbG", "fatG"] as const;
export type Macro = (typeof MACROS)[number];

const KCAL_PER_GRAM = { proteinG: 4, carbG: 4, fatG: 9 };
const BALANCED_SHARES = { proteinG: 0.2, carbG: 0.5, fatG: 0.3 };
const SLOT_END_HOURS = { breakfast: 11, lunch: 15, snack: 18, dinner: 24 };

export type Nutrients = Record<Macro | "kcal", number>;
export type Portion = { name: string; grams: number };
export type Food = { name: string; per100G: Nutrients; portions: Portion[] };

export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  return nutrientsBy((name) => sumOf(items, (item) => item[name]));
}

export function nutrientsOfMeals(meals: readonly { items: Nutrients[] }[]): Nutrients {
  return sumNutrients(meals.flatMap(({ items }) => items));
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return nutrientsBy((name) => nutrients[name] * factor);
}

/** The macros that a plan leaves open share the calories that its others leave over. */
export function targetsOf(plan: { kcal: number } & Record<Macro, number | null>): Nutrients {
  const openKcal = plan.kcal - sumOf(MACROS, (macro) => (plan[macro] ?? 0) * KCAL_PER_GRAM[macro]);
  const openShare = sumOf(MACROS, (macro) => (plan[macro] === null ? BALANCED_SHARES[macro] : 0));
  const balancedGrams = (macro: Macro) =>
    Math.round((Math.max(0, openKcal) * BALANCED_SHARES[macro]) / openShare / KCAL_PER_GRAM[macro]);
  return nutrientsBy((name) => (name === "kcal" ? plan.kcal : (plan[name] ?? balancedGrams(name))));
}

export function mealSlotAt(minuteOfDay: number): MealSlot {
  return MEAL_SLOTS.find((slot) => minuteOfDay < SLOT_END_HOURS[slot] * 60) ?? "dinner";
}

function nutrientsBy(amountOf: (name: keyof Nutrients) => number): Nutrients {
  return {
    kcal: amountOf("kcal"),
    proteinG: amountOf("proteinG"),
    carbG: amountOf("carbG"),
    fatG: amountOf("fatG"),
  };
}
