import { moveBy, type Position } from "../geo";
import type { Fix, Track, TrackEvent } from "../recording/track";
import { cellAt, cellBounds, cellCentre } from "../territory/grid";

export const START_MS = Date.parse("2027-03-01T10:00:00Z");

const homeCell = cellAt({ lat: 38.72, lon: -9.14 });
/** The middle of a cell's west edge, so that metres run eastwards fill whole cells. */
export const HOME = { lat: cellCentre(homeCell).lat, lon: cellBounds(homeCell).west };

/** Builds a track of one fix a second, leg by leg: `trackFrom().east(500).stand(15).build()`. */
export function trackFrom(start: Position = HOME, startAtMs = START_MS) {
  let position = start;
  let atMs = startAtMs;
  const fixes: Fix[] = [{ atMs, ...position }];
  const events: TrackEvent[] = [];

  const builder = {
    move(eastM: number, northM: number, speedMps = 2.5) {
      const seconds = Math.round(Math.hypot(eastM, northM) / speedMps);
      for (let second = 0; second < seconds; second++)
        builder.jump(eastM / seconds, northM / seconds, 1);
      return builder;
    },
    east: (metres: number, speedMps?: number) => builder.move(metres, 0, speedMps),
    north: (metres: number, speedMps?: number) => builder.move(0, metres, speedMps),
    /** One fix after a gap. */
    jump(eastM: number, northM: number, seconds: number) {
      position = moveBy(position, eastM, northM);
      atMs += seconds * 1000;
      fixes.push({ atMs, ...position });
      return builder;
    },
    stand(seconds: number, disturb = (spot: Position): Partial<Fix> => spot) {
      for (let second = 0; second < seconds; second++)
        fixes.push({ ...disturb(position), atMs: (atMs += 1000) });
      return builder;
    },
    event(kind: TrackEvent["kind"]) {
      events.push({ kind, atMs });
      return builder;
    },
    build: (): Track => ({ startAtMs, endAtMs: atMs, autoPause: true, fixes, events }),
  };
  return builder;
}
