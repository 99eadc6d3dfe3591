import type { Language } from "@stomp/contract/account/preferences";
import { chunksOf, groupBy } from "@stomp/rules/lists";
import type { Food } from "@stomp/rules/nutrition/nutrients";
import { plainLetters } from "@stomp/rules/textSearch";
import MiniSearch from "minisearch";
import { LISTED_PLACES, translatedFood } from "./foodNames";

const MAX_RESULTS = 40;
const INDEXED_PER_TURN = 400;
const TRANSLATED_FOOD_BOOST = 30;
const COMMON_FOOD_BOOST = 2;
const PLAIN_FOOD_BOOST = 1.5;
const PLAIN_FOOD_WORDS = /\b(raw|cooked|whole)\b/g;
const WORD_BREAK = /[ ,-]/;
/** People type "peito de frango" for "Frango, peito". */
const IGNORED_WORD = "de";
/** As in `1 large, (3" dia)`. */
const PORTION_REMARK = /,?\s*\(.*\)/;

export type FoodSearch = (query: string) => Food[];

type Entry = {
  food: Food;
  kind: string;
  boost: number;
  listedPlace: number | undefined;
  /** Only a translated food has one. */
  englishName?: string;
};

/** Indexes the bundled table's rows in small turns, so that typing goes on meanwhile. */
export async function createFoodSearch(rows: string[], language: Language): Promise<FoodSearch> {
  const entries = rows.map((row) => inLanguage(parseRow(row), language));
  const index = new MiniSearch({ fields: ["name", "kind", "englishName"], processTerm: termOf });
  const documents = entries.map(({ food: { name }, kind, englishName }, id) => ({
    id,
    name,
    kind,
    englishName,
  }));
  await index.addAllAsync(documents, { chunkSize: INDEXED_PER_TURN });

  return (query) => {
    const matches = index
      .search(query, {
        prefix: true,
        fuzzy: (term) => term.length > 4 && 1,
        combineWith: "AND",
        boost: { kind: 2 },
        boostDocument: (id) => entries[id]!.boost,
      })
      .map(({ id }) => entries[id]!);
    return withEverydayFoodsFirst(matches, query)
      .slice(0, MAX_RESULTS)
      .map(({ food }) => withDistinctPortions(food));
  };
}

/** The index prefers short names, which would put raw rice and rice pudding before boiled rice. */
function withEverydayFoodsFirst(matches: Entry[], query: string): Entry[] {
  const typedTerms = query.split(WORD_BREAK).map(termOf);
  const placeOf = ({ kind, listedPlace }: Entry) =>
    listedPlace !== undefined && typedTerms.includes(termOf(kind))
      ? listedPlace
      : LISTED_PLACES.size;
  return matches.sort((a, b) => placeOf(a) - placeOf(b));
}

/** The table's `fields` entry lists a row's parts. */
function parseRow(row: string): Entry {
  const [name = "", surveyMark, ...figures] = row.split("^");
  const [kcal = 0, proteinG = 0, carbG = 0, fatG = 0] = figures.slice(0, 4).map(Number);
  const portions = chunksOf(figures.slice(4), 2).map(([name = "", grams]) => ({
    name: name.replace(PORTION_REMARK, ""),
    grams: Number(grams),
  }));
  const plainWordCount = name.match(PLAIN_FOOD_WORDS)?.length ?? 0;
  return {
    food: { name, per100G: { kcal, proteinG, carbG, fatG }, portions },
    // The table's names start with the kind of food: "Rice, white, cooked".
    kind: name.split(",")[0]!,
    listedPlace: LISTED_PLACES.get(name),
    boost: (surveyMark ? COMMON_FOOD_BOOST : 1) * PLAIN_FOOD_BOOST ** plainWordCount,
  };
}

function inLanguage(entry: Entry, language: Language): Entry {
  const food = translatedFood(entry.food, language);
  if (!food) return entry;
  // Portuguese and Spanish put the kind in the first word: "Suco de laranja".
  const kind = food.name.split(WORD_BREAK)[0]!;
  return { ...entry, food, kind, englishName: entry.food.name, boost: TRANSLATED_FOOD_BOOST };
}

function withDistinctPortions(food: Food): Food {
  const portionsByName = groupBy(food.portions, ({ name }) => name);
  return { ...food, portions: [...portionsByName.values()].map((alike) => alike[0]!) };
}

/** A word without its accents and its plural ending. */
function termOf(word: string): string | null {
  const letters = plainLetters(word);
  if (letters === IGNORED_WORD) return null;
  return letters
    .replace(/ies$/, "y")
    .replace(/oes$/, "o")
    .replace(/(\w\w)s$/, "$1");
}
