import foodNames from "../../../assets/foodNames.data.json";
import table from "../../../assets/foods.data.json";
import { createFoodSearch, type FoodSearch } from "./foodTable";

let search: FoodSearch;
let searchIn: Record<"pt" | "es", FoodSearch>;
beforeAll(async () => {
  search = await createFoodSearch(table.foods, "en");
  searchIn = {
    pt: await createFoodSearch(table.foods, "pt"),
    es: await createFoodSearch(table.foods, "es"),
  };
});

test("a food comes with its figures and portions", () => {
  expect(search("banana")[0]).toEqual({
    name: "Bananas, raw",
    per100G: { kcal: 89, proteinG: 1.1, carbG: 22.8, fatG: 0.3 },
    portions: [
      { name: "1 cup, mashed", grams: 225 },
      { name: "1 cup, sliced", grams: 150 },
    ],
  });
});

test.each([
  ["eggs", /^Egg, whole/],
  ["rice", /^Rice, white.*cooked/],
  ["strawberry", /^Strawberries, raw/],
  ["cooked white rice", /^Rice, white.*cooked/],
  ["brocoli", /^Broccoli/],
  ["avoc", /^Avocados, raw/],
])("%s finds the plain food first", (query, name) => {
  expect(search(query)[0]?.name).toMatch(name);
});

test.each([
  ["pt", "arroz", /^Arroz, branco, cozido/],
  ["pt", "feijao preto", /^Feijão, preto/],
  ["pt", "peito de frango", /^Frango, peito/],
  ["es", "huevos fritos", /^Huevo, frito/],
  ["es", "palta", /^Aguacate/],
] as const)("in %s, %s finds the everyday food first", (language, query, name) => {
  expect(searchIn[language](query)[0]?.name).toMatch(name);
});

test("a translated food offers only translated portions", () => {
  expect(searchIn.pt("pão francês")[0]?.portions).toEqual([{ name: "1 pãozinho", grams: 38 }]);
});

test("portions that translate alike are offered once", () => {
  expect(searchIn.pt("banana")[0]?.portions).toEqual([{ name: "1 xícara", grams: 225 }]);
});

test("a food without a translation is found by its English name", () => {
  expect(searchIn.pt("kimchi")[0]?.name).toBe("Cabbage, kimchi");
});

test("every translated name belongs to a food of the table", () => {
  const tableNames = new Set(table.foods.map((row) => row.split("^")[0]));

  expect(Object.keys(foodNames.foods).filter((name) => !tableNames.has(name))).toEqual([]);
});
