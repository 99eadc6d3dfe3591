import { expect, test } from "vitest";
import { moveBy } from "../geo";
import { HOME } from "../testing/tracks";
import { clipCourse, courseOf, distanceToLinesM, withPointsEvery } from "./course";
import { checkCourse, NOT_ON_A_COURSE } from "./offCourse";

const STREET = [HOME, moveBy(HOME, 3000, 0)];

const statusAfter = (positions) =>
  positions.reduce((check, position) => checkCourse(check, position, [STREET]), NOT_ON_A_COURSE)
    .status;

test.each([
  ["beside a straight", moveBy(HOME, 1500, 80), 80],
  ["beyond the end", moveBy(HOME, 3300, 400), 500],
])("the gap to a route is measured %s", (_, position, gapM) => {
  expect(distanceToLinesM(position, [STREET])).toBeCloseTo(gapM, 0);
});

test("a route's climb comes from its altitudes", () => {
  const slope = withPointsEvery(3, STREET).map((point, index) => ({
    ...point,
    altitudeM: index / 10,
  }));

  expect(courseOf([slope]).ascentM).toBeCloseTo(100, -1);
});

test("a zone in the middle of a long straight splits the route", () => {
  const clipped = clipCourse(courseOf([STREET]), [{ ...moveBy(HOME, 1500, 0), radiusM: 400 }]);

  expect(clipped.sketch).toHaveLength(2);
  expect(clipped.distanceM).toBeCloseTo(2100, -2);
});

test.each([
  ["walking to the start is not off course", [500, 200], "free"],
  ["the other pavement is on course", [0, 55], "onCourse"],
  ["a wrong turn is off course", [0, 70], "offCourse"],
  ["wobbling at the edge stays off course", [0, 70, 50], "offCourse"],
  ["coming back is on course", [0, 70, 20], "onCourse"],
])("%s", (_, gapsM, status) => {
  expect(statusAfter(gapsM.map((gapM) => moveBy(HOME, 1000, gapM)))).toBe(status);
});

test("running on past the finish is not off course", () => {
  expect(statusAfter([moveBy(HOME, 2990, 0), moveBy(HOME, 3100, 0)])).toBe("free");
});
