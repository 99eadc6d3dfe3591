import polyline from "@mapbox/polyline";
import simplify from "simplify-js";
import { METRES_PER_DEGREE, metresPerDegreeEast, wrapLongitude, type Position } from "../geo";

const SKETCH_DETAIL = 400;
const MIN_SKETCH_TOLERANCE_M = 3;

/** The same line with only the points that bend it by more than the tolerance. */
export function simplifyLine(line: readonly Position[], toleranceM: number): Position[] {
  const origin = line[0];
  if (!origin) return [];
  const eastScale = metresPerDegreeEast(origin.lat);
  const points = line.map(({ lat, lon }) => ({
    x: wrapLongitude(lon - origin.lon) * eastScale,
    y: (lat - origin.lat) * METRES_PER_DEGREE,
  }));
  return simplify(points, toleranceM).map(({ x, y }) => ({
    lat: origin.lat + y / METRES_PER_DEGREE,
    lon: wrapLongitude(origin.lon + x / eastScale),
  }));
}

/** A track small enough to travel with its summary, for thumbnails: one encoded polyline a line. */
export function encodeSketch(lines: readonly Position[][], distanceM: number): string[] {
  const toleranceM = Math.max(MIN_SKETCH_TOLERANCE_M, distanceM / SKETCH_DETAIL);
  return lines.map((line) =>
    polyline.encode(simplifyLine(line, toleranceM).map(({ lat, lon }) => [lat, lon])),
  );
}

export function decodeSketch(sketch: readonly string[]): Position[][] {
  return sketch.map((line) => polyline.decode(line).map(([lat, lon]) => ({ lat, lon })));
}
