import type { Language } from "@stomp/contract/account/preferences";
import type { Food } from "@stomp/rules/nutrition/nutrients";
import foodNames from "../../../assets/foodNames.data.json";

type ByEnglishName = Record<string, Partial<Record<Language, string>>>;

const FOOD_NAMES: ByEnglishName = foodNames.foods;
const PORTION_NAMES: ByEnglishName = foodNames.portions;

/** The everyday foods by their English names. Of each kind, the commonest has the lowest place. */
export const LISTED_PLACES = new Map(Object.keys(FOOD_NAMES).map((name, place) => [name, place]));

/** Null unless it is one of the everyday foods that have a name in that language. */
export function translatedFood(food: Food, language: Language): Food | null {
  const name = FOOD_NAMES[food.name]?.[language];
  if (!name) return null;

  const portions = food.portions.flatMap(({ name, grams }) => {
    // "1 cup, sliced" becomes a cup. Measures such as ounces have no translation, and are left out.
    const measure = PORTION_NAMES[name.split(",")[0]!]?.[language];
    return measure ? { name: measure, grams } : [];
  });
  return { ...food, name, portions };
}
