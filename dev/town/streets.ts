import { distanceM, moveBy, positionBetween, type Position } from "@stomp/rules/geo";
import type { Fix, Track } from "@stomp/rules/recording/track";
import type { Random } from "@stomp/rules/territory/zones";

/** The streets are made up; only the spot on the globe is real. */
export const TOWN_CENTRE: Position = { lat: 38.745, lon: -9.15 };
export const TOWN_TIME_ZONE = "Europe/Lisbon";

const BLOCK_M = 120;
const STREET_ANGLE_RADIANS = 0.3;
const STEPS_A_MINUTE = 168;
const USUAL_HEART_RATE_BPM = 146;

/** A street corner, counted in blocks from the centre. */
export type Corner = { x: number; y: number };

export type Outing = { home: Corner; lengthM: number; speedMps: number; startAtMs: number };

/** A loop from home along the streets, with one fix a second. */
export function streetTrack({ home, lengthM, speedMps, startAtMs }: Outing, random: Random): Track {
  const corners = loopFrom(home, lengthM, random).map(positionOf);
  const fixes: Fix[] = [];
  let intoBlockM = 0;
  corners.slice(1).forEach((to, index) => {
    const from = corners[index]!;
    const blockM = distanceM(from, to);
    for (
      ;
      intoBlockM < blockM;
      intoBlockM += speedMps * (1 + 0.08 * Math.sin(fixes.length / 170))
    ) {
      const position = positionBetween(from, to, intoBlockM / blockM);
      fixes.push({
        atMs: startAtMs + fixes.length * 1000,
        ...position,
        accuracyM: 5,
        altitudeM: altitudeAt(position),
      });
    }
    intoBlockM -= blockM;
  });
  return { startAtMs, endAtMs: fixes.at(-1)!.atMs, autoPause: true, fixes, events: [] };
}

/** Adds the steps and the heart rate that a runner's sensors would give. */
export function withSensors(track: Track): Track {
  const fixes = track.fixes.map((fix, second) => ({
    ...fix,
    steps: Math.round((second * STEPS_A_MINUTE) / 60),
    heartRateBpm: Math.round(USUAL_HEART_RATE_BPM + 9 * Math.sin(second / 170)),
  }));
  return { ...track, fixes };
}

function loopFrom(home: Corner, lengthM: number, random: Random): Corner[] {
  const halfBlocks = lengthM / BLOCK_M / 2;
  const across = Math.round(halfBlocks * (0.3 + 0.4 * random()));
  const anySign = () => (random() < 0.5 ? -1 : 1);
  const far = {
    x: home.x + across * anySign(),
    y: home.y + Math.round(halfBlocks - across) * anySign(),
  };
  return [home, ...streetsBetween(home, far, random), ...streetsBetween(far, home, random)];
}

/** Mostly along one street first and then the other, so that the way back makes a loop. */
function streetsBetween(from: Corner, to: Corner, random: Random): Corner[] {
  const corners: Corner[] = [];
  let { x, y } = from;
  while (x !== to.x || y !== to.y) {
    if (y === to.y || (x !== to.x && random() < 0.8)) x += Math.sign(to.x - x);
    else y += Math.sign(to.y - y);
    corners.push({ x, y });
  }
  return corners;
}

function positionOf({ x, y }: Corner): Position {
  const [acrossM, alongM] = [
    x * BLOCK_M + 40 * Math.sin(y / 2),
    y * BLOCK_M + 40 * Math.sin(x / 3),
  ];
  const [cos, sin] = [Math.cos(STREET_ANGLE_RADIANS), Math.sin(STREET_ANGLE_RADIANS)];
  return moveBy(TOWN_CENTRE, acrossM * cos - alongM * sin, acrossM * sin + alongM * cos);
}

function altitudeAt({ lat, lon }: Position): number {
  return 70 + 18 * Math.sin(lat * 400) + 12 * Math.cos(lon * 300);
}
