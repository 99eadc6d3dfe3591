import {
  centreOf,
  METRES_PER_DEGREE,
  metresPerDegreeEast,
  moveBy,
  widthDegrees,
  wrapLongitude,
} from "@stomp/rules/geo";
import type { Bounds, Position } from "@stomp/rules/geo";
import type { Size } from "../useSize";

const MAX_LATITUDE = 75;
const SCALE_RANGE = { closest: 0.3, widest: 3000 };

export type Point = { x: number; y: number };

/** A flat view of the ground around a centre. */
export type Camera = Size & { centre: Position; metresPerPoint: number };

export function cameraShowing(bounds: Bounds, { width, height }: Size): Camera {
  const centre = centreOf(bounds);
  const widthM = widthDegrees(bounds) * metresPerDegreeEast(centre.lat);
  const heightM = (bounds.north - bounds.south) * METRES_PER_DEGREE;
  return zoomed(
    { width, height, centre, metresPerPoint: Math.max(widthM / width, heightM / height) },
    1,
  );
}

export function pointOf(
  { centre, metresPerPoint, width, height }: Camera,
  { lat, lon }: Position,
): Point {
  return {
    x:
      width / 2 +
      (wrapLongitude(lon - centre.lon) * metresPerDegreeEast(centre.lat)) / metresPerPoint,
    y: height / 2 - ((lat - centre.lat) * METRES_PER_DEGREE) / metresPerPoint,
  };
}

export function positionAt(
  { centre, metresPerPoint, width, height }: Camera,
  { x, y }: Point,
): Position {
  return moveBy(centre, (x - width / 2) * metresPerPoint, (height / 2 - y) * metresPerPoint);
}

export function boundsOfCamera(camera: Camera): Bounds {
  const southWest = positionAt(camera, { x: 0, y: camera.height });
  const northEast = positionAt(camera, { x: camera.width, y: 0 });
  return { west: southWest.lon, south: southWest.lat, east: northEast.lon, north: northEast.lat };
}

export function dragged(camera: Camera, by: Point): Camera {
  const { lat, lon } = positionAt(camera, {
    x: camera.width / 2 - by.x,
    y: camera.height / 2 - by.y,
  });
  return { ...camera, centre: { lat: Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)), lon } };
}

export function zoomed(camera: Camera, factor: number): Camera {
  const { closest, widest } = SCALE_RANGE;
  return {
    ...camera,
    metresPerPoint: Math.max(closest, Math.min(widest, camera.metresPerPoint / factor)),
  };
}

/** The same middle, with sides this many times as long, as far as the world allows. */
export function scaledBounds(bounds: Bounds, factor: number): Bounds {
  return boundsSpanning(
    centreOf(bounds),
    widthDegrees(bounds) * factor,
    (bounds.north - bounds.south) * factor,
  );
}

export function boundsSpanning(
  { lat, lon }: Position,
  eastDegrees: number,
  northDegrees: number,
): Bounds {
  const halfWidth = Math.min(179.9, eastDegrees / 2);
  return {
    west: wrapLongitude(lon - halfWidth),
    south: Math.max(-89, lat - northDegrees / 2),
    east: wrapLongitude(lon + halfWidth),
    north: Math.min(89, lat + northDegrees / 2),
  };
}
