export type Position = { lat: number; lon: number };

/** `west` is greater than `east` where the bounds cross the antimeridian. */
export type Bounds = { west: number; south: number; east: number; north: number };

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Brings a longitude, or a difference of two, into [-180, 180). */
export function wrapLongitude(degrees: number): number {
  if (degrees >= 180) return degrees - 360;
  return degrees < -180 ? degrees + 360 : degrees;
}

/** Treats the ground between the two as flat, which is exact enough up to about 100 km. */
export function distanceM(from: Position, to: Position): number {
  const north = to.lat - from.lat;
  const east =
    wrapLongitude(to.lon - from.lon) * Math.cos((from.lat + north / 2) * RADIANS_PER_DEGREE);
  return METRES_PER_DEGREE * Math.sqrt(north * north + east * east);
}

export function moveBy(from: Position, eastM: number, northM: number): Position {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lon: wrapLongitude(from.lon + eastM / metresPerDegreeEast(from.lat)),
  };
}

export function positionBetween(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}

export function boundsAround(centre: Position, radiusM: number): Bounds {
  const southWest = moveBy(centre, -radiusM, -radiusM);
  const northEast = moveBy(centre, radiusM, radiusM);
  return { west: southWest.lon, south: southWest.lat, east: northEast.lon, north: northEast.lat };
}

/** The smallest bounds that hold every position with a margin, or null for no positions. */
export function boundsOf(positions: readonly Position[], marginM = 0): Bounds | null {
  const first = positions[0];
  if (!first) return null;

  let [south, north, westOffset, eastOffset] = [first.lat, first.lat, 0, 0];
  for (const { lat, lon } of positions) {
    const offset = wrapLongitude(lon - first.lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    westOffset = Math.min(westOffset, offset);
    eastOffset = Math.max(eastOffset, offset);
  }
  const southWest = moveBy({ lat: south, lon: first.lon + westOffset }, -marginM, -marginM);
  const northEast = moveBy({ lat: north, lon: first.lon + eastOffset }, marginM, marginM);
  return { west: southWest.lon, south: southWest.lat, east: northEast.lon, north: northEast.lat };
}

export function widthDegrees({ west, east }: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

export function centreOf(bounds: Bounds): Position {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: wrapLongitude(bounds.west + widthDegrees(bounds) / 2),
  };
}
