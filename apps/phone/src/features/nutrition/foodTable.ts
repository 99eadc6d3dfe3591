import { chunksOf } from "@stomp/rules/lists";
import type { Food } from "@stomp/rules/nutrition/nutrients";
import MiniSearch from "minisearch";

const MAX_RESULTS = 40;
const INDEXED_PER_TURN = 400;
const COMMON_FOOD_BOOST = 2;
const PLAIN_FOOD_BOOST = 1.5;
const PLAIN_FOOD_WORDS = /\b(raw|cooked|whole)\b/g;

export type FoodSearch = (query: string) => Food[];

/** Indexes the bundled table's rows in small turns, so that typing goes on meanwhile. */
export async function createFoodSearch(rows: string[]): Promise<FoodSearch> {
  const entries = rows.map(parseRow);
  const index = new MiniSearch({ fields: ["name", "kind"], processTerm: singular });
  // The table's names start with the kind of food: "Rice, white, cooked".
  const documents = entries.map(({ food: { name } }, id) => ({
    id,
    name,
    kind: name.split(",")[0],
  }));
  await index.addAllAsync(documents, { chunkSize: INDEXED_PER_TURN });

  return (query) =>
    index
      .search(query, {
        prefix: true,
        fuzzy: (term) => term.length > 4 && 1,
        combineWith: "AND",
        boost: { kind: 2 },
        boostDocument: (id) => entries[id]!.boost,
      })
      .slice(0, MAX_RESULTS)
      .map(({ id }) => entries[id]!.food);
}

/** The table's `fields` entry lists a row's parts. */
function parseRow(row: string): { food: Food; boost: number } {
  const [name = "", surveyMark, ...figures] = row.split("^");
  const [kcal = 0, proteinG = 0, carbG = 0, fatG = 0] = figures.slice(0, 4).map(Number);
  const portions = chunksOf(figures.slice(4), 2).map(([name = "", grams]) => ({
    name,
    grams: Number(grams),
  }));
  const plainWordCount = name.match(PLAIN_FOOD_WORDS)?.length ?? 0;
  return {
    food: { name, per100G: { kcal, proteinG, carbG, fatG }, portions },
    boost: (surveyMark ? COMMON_FOOD_BOOST : 1) * PLAIN_FOOD_BOOST ** plainWordCount,
  };
}

function singular(word: string): string {
  return word
    .toLowerCase()
    .replace(/ies$/, "y")
    .replace(/oes$/, "o")
    .replace(/(\w\w)s$/, "$1");
}
