import table from "../../../assets/foods.data.json";
import { createFoodSearch, type FoodSearch } from "./foodTable";

let search: FoodSearch;
beforeAll(async () => {
  search = await createFoodSearch(table.foods);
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
  ["strawberry", /^Strawberries, raw/],
  ["cooked white rice", /^Rice, white.*cooked/],
  ["brocoli", /^Broccoli/],
  ["avoc", /^Avocados, raw/],
])("%s finds the plain food first", (query, name) => {
  expect(search(query)[0]?.name).toMatch(name);
});
