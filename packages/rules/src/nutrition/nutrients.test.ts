import { expect, test } from "vitest";
import { mealSlotAt, targetsOf } from "./nutrients";

test("a plan of calories alone is split 20, 50 and 30 percent", () => {
  const targets = targetsOf({ kcal: 1800, proteinG: null, carbG: null, fatG: null });

  expect(targets).toEqual({ kcal: 1800, proteinG: 90, carbG: 225, fatG: 60 });
});

test("macros left open share the calories that the stated ones leave", () => {
  const targets = targetsOf({ kcal: 2000, proteinG: 140, carbG: null, fatG: null });

  expect(targets).toEqual({ kcal: 2000, proteinG: 140, carbG: 225, fatG: 60 });
});

test("a meal logged at 13:00 is taken for lunch", () => {
  expect(mealSlotAt(13 * 60)).toBe("lunch");
});
