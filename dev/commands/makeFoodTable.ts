import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const OUTPUT = "apps/phone/assets/foods.data.json";
const BABY_FOOD_GROUP = "0300";
/** The table repeats each cut of beef for every grade. The entry for all grades stays. */
const SINGLE_BEEF_GRADE = /^Beef,.*\b(choice|select|prime)\b/;

const folder = process.argv[2];
if (!folder) {
  console.error("Usage: npx tsx dev/commands/makeFoodTable.ts FOLDER_OF_FDA_NUTRIENT_DATABASE");
  process.exit(2);
}

/** `^` separates and `~` quotes, and neither occurs inside a field. */
function readRows(path: string): string[][] {
  const lines = readFileSync(path, "latin1").trim().split(/\r?\n/);
  return lines.map((line) => line.replaceAll("~", "").split("^"));
}

function rounded(field: string | undefined): number {
  return Math.round(Number(field) * 10) / 10;
}

/** The first and the second household measure, each as its name and its grams. */
function portionsOf(figures: string[]) {
  return [48, 50].flatMap((column) =>
    rounded(figures[column]) > 0 && figures[column + 1]
      ? [figures[column + 1]!.trim(), rounded(figures[column])]
      : [],
  );
}

const figuresById = new Map(readRows(join(folder, "data/ABBREV.txt")).map((row) => [row[0], row]));
const foods = readRows(join(folder, "data/FOOD_DES.txt")).flatMap((description) => {
  const [id, group = "", name = ""] = description;
  const figures = figuresById.get(id);
  if (!figures || group === BABY_FOOD_GROUP || SINGLE_BEEF_GRADE.test(name)) return [];
  const surveyMark = description[6];
  const [kcal, proteinG, fatG, carbG] = [3, 4, 5, 7].map((column) => rounded(figures[column]));
  return [name, surveyMark, kcal, proteinG, carbG, fatG, ...portionsOf(figures)].join("^");
});

const source = "USDA National Nutrient Database for Standard Reference, Release 28. Public domain.";
const fields =
  "name^Y if in the national diet survey^kcal^protein^carbohydrate^fat (per 100 g)^portion^grams...";
writeFileSync(OUTPUT, JSON.stringify({ source, fields, foods }).replaceAll('","', '",\n"'));
console.log(`Wrote ${foods.length} foods to ${OUTPUT}.`);
