import { decodeSketch, encodeSketch } from "../activities/sketch";
import { isGpsSport } from "../activities/sport";
import {
  distanceM,
  METRES_PER_DEGREE,
  metresPerDegreeEast,
  positionBetween,
  wrapLongitude,
  type Position,
} from "../geo";
import { sumOf } from "../lists";
import { isCompetitive, type Effort } from "../progress/effort";
import { Climb } from "../recording/climb";
import { clipLines, type Zone } from "../territory/zones";

export const MIN_ROUTE_M = 500;
export const MAX_ROUTE_M = 300_000;
/** Clipping goes by points, so a straight stretch needs them this close. */
const CLIPPING_STEP_M = 20;

export type Lines = readonly Position[][];
export type CoursePoint = Position & { altitudeM?: number };

/** A way to follow. `sketch` has one encoded polyline for each unbroken part. */
export type Course = { sketch: string[]; distanceM: number; ascentM: number };

export function canBecomeRoute(
  activity: Pick<Effort, "sport" | "source" | "status"> & Course,
): boolean {
  return isCompetitive(activity) && isGpsSport(activity.sport) && activity.sketch.length > 0;
}

export function courseOf(lines: readonly CoursePoint[][]): Course {
  // A length of zero asks for the finest sketch, which is exact enough to follow.
  const sketch = encodeSketch(
    lines.filter((line) => line.length > 1),
    0,
  );
  return {
    sketch,
    distanceM: Math.round(lengthM(decodeSketch(sketch))),
    ascentM: Math.round(sumOf(lines, ascentOf)),
  };
}

/** The course without its parts in private cells. Altitudes are not kept, so climb shrinks with length. */
export function clipCourse(course: Course, zones: readonly Zone[]): Course {
  const lines = decodeSketch(course.sketch).map((line) => withPointsEvery(CLIPPING_STEP_M, line));
  const kept = clipLines(lines, zones);
  if (kept.flat().length === lines.flat().length) return course;

  const clipped = courseOf(kept);
  return {
    ...clipped,
    ascentM: Math.round((course.ascentM * clipped.distanceM) / course.distanceM),
  };
}

export function stepsOf(lines: Lines): [from: Position, to: Position][] {
  return lines.flatMap((line) =>
    line.slice(1).map((to, index): [Position, Position] => [line[index]!, to]),
  );
}

export function lengthM(lines: Lines): number {
  return sumOf(stepsOf(lines), ([from, to]) => distanceM(from, to));
}

export function withPointsEvery(stepM: number, line: Position[]): Position[] {
  const rest = stepsOf([line]).flatMap(([from, to]) => {
    const count = Math.ceil(distanceM(from, to) / stepM);
    return Array.from({ length: count }, (_, index) =>
      positionBetween(from, to, (index + 1) / count),
    );
  });
  return [...line.slice(0, 1), ...rest];
}

/** How far it is to the nearest spot on the lines. */
export function distanceToLinesM(position: Position, lines: Lines): number {
  return stepsOf(lines).reduce(
    (nearestM, [from, to]) =>
      Math.min(nearestM, distanceM(position, nearestOnStep(position, from, to))),
    Infinity,
  );
}

function nearestOnStep(position: Position, from: Position, to: Position): Position {
  const offsetOf = ({ lat, lon }: Position) => ({
    eastM: wrapLongitude(lon - from.lon) * metresPerDegreeEast(from.lat),
    northM: (lat - from.lat) * METRES_PER_DEGREE,
  });
  const [step, spot] = [offsetOf(to), offsetOf(position)];
  const fraction =
    (spot.eastM * step.eastM + spot.northM * step.northM) / (step.eastM ** 2 + step.northM ** 2);
  return positionBetween(from, to, Math.max(0, Math.min(1, fraction || 0)));
}

function ascentOf(line: readonly CoursePoint[]): number {
  const climb = new Climb();
  for (const { altitudeM } of line) if (altitudeM !== undefined) climb.add(altitudeM);
  return climb.ascentM;
}
