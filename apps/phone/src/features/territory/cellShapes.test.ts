import { emptyCell } from "@stomp/rules/territory/cellView";
import { cellAt, KEYS_PER_ROW } from "@stomp/rules/territory/grid";
import { HOME } from "@stomp/rules/testing/tracks";
import { createTheme } from "../../ui/theme";
import { cellShapes } from "./cellShapes";

const { colours } = createTheme({ isDark: true, accent: "lime", fontScale: 1, hasHaptics: false });
const ANONYMOUS = { athlete: { kind: "anonymous", name: "Athlete" }, weight: 100 };

const keyAt = (row: number, column: number) => cellAt(HOME) + row * KEYS_PER_ROW + column;
const ownCell = (key: number) => ({ ...emptyCell(key), owner: "you" });
const rivalCell = (key: number) => ({ ...emptyCell(key), owner: "rival", rivals: [ANONYMOUS] });

/** 2,500 cells of which no two touch. */
const scattered = Array.from({ length: 2500 }, (_, index) =>
  rivalCell(keyAt(2 * Math.floor(index / 50), 2 * (index % 50))),
);

test("neighbouring cells of anonymous owners merge into one shape", () => {
  expect(cellShapes([rivalCell(keyAt(0, 0)), rivalCell(keyAt(0, 1))], colours)).toHaveLength(1);
});

test("scattered cells merge into blocks rather than into more than 300 shapes", () => {
  const shapes = cellShapes(scattered, colours);

  const northmost = Math.max(...shapes.flatMap(({ ring }) => ring.map(({ lat }) => lat)));
  expect(shapes.length).toBeLessThanOrEqual(300);
  expect(northmost).toBeGreaterThan(HOME.lat + 0.13);
});

test("one own cell still shows in a block full of rivals", () => {
  const shapes = cellShapes([ownCell(keyAt(1, 1)), ...scattered], colours, 8);

  expect(shapes.map(({ stroke }) => stroke)).toContain(colours.accent);
});

test("a skin changes how own territory is painted", () => {
  const [shape] = cellShapes([ownCell(keyAt(0, 0))], { ...colours, skin: "ember" });

  expect(shape.stroke).toBe(colours.orange);
});
