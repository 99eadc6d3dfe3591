import { expect, test } from "vitest";
import { packCell, unpackCell } from "./packedCell";

const packed = [77, 2, 900, 100, 1, 3, 500, 0, 400];
const cell = {
  key: 77,
  owner: "rival" as const,
  totalWeight: 900,
  ownWeight: 100,
  isPrivate: true,
  rivals: [
    { athlete: 3, weight: 500 },
    { athlete: 0, weight: 400 },
  ],
};

test("a cell travels in the order that the API describes", () => {
  expect(packCell(cell)).toEqual(packed);
});

test("a cell arrives with nothing lost", () => {
  expect(unpackCell(packed)).toEqual(cell);
});
