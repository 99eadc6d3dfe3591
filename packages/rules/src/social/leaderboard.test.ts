import { expect, test } from "vitest";
import { rankByDistance } from "./leaderboard";

test("totals that round to the same 100 m share a place", () => {
  const ranked = rankByDistance([3000, 5020, 4980].map((distanceM) => ({ distanceM })));

  expect(ranked).toEqual([
    { place: 1, distanceM: 5000 },
    { place: 1, distanceM: 5000 },
    { place: 3, distanceM: 3000 },
  ]);
});
