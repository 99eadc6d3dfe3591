import { isInRange, type DayRange } from "../calendar";
import { groupBy, sumOf } from "../lists";
import { daysBetween, type Day } from "../time";

/** Each day the trend moves this share of the way to the scale's reading. */
const TREND_SHARE_PER_DAY = 0.1;
const RATE_WINDOW_DAYS = 28;
const MIN_RATE_SPAN_DAYS = 7;
/** Readings older than this move the trend by less than a fifth of a percent of their difference. */
export const TREND_WARM_UP_DAYS = 60;

export type WeightReading = { day: Day; kg: number };
export type TrendPoint = WeightReading & { trendKg: number };

/** One point for each day with a reading, the oldest first. */
export function weightTrend(readings: readonly WeightReading[]): TrendPoint[] {
  const days = [...groupBy(readings, ({ day }) => day)].sort(([a], [b]) => daysBetween(b, a));
  const points: TrendPoint[] = [];
  for (const [day, ofDay] of days) {
    const kg = meanKg(ofDay);
    const last = points.at(-1) ?? { day, trendKg: kg };
    const keptShare = (1 - TREND_SHARE_PER_DAY) ** daysBetween(last.day, day);
    points.push({ day, kg, trendKg: kg + (last.trendKg - kg) * keptShare });
  }
  return points;
}

/** The slope of a straight line through the last four weeks. Null until they span a week. */
export function weeklyRateKg(points: readonly TrendPoint[], today: Day): number | null {
  const recent = points
    .map(({ day, kg }) => ({ x: daysBetween(today, day), kg }))
    .filter(({ x }) => x > -RATE_WINDOW_DAYS);
  if (recent.length < 2 || recent.at(-1)!.x - recent[0]!.x < MIN_RATE_SPAN_DAYS) return null;
  const meanX = sumOf(recent, ({ x }) => x) / recent.length;
  const kgPerDay =
    sumOf(recent, ({ x, kg }) => (x - meanX) * kg) / sumOf(recent, ({ x }) => (x - meanX) ** 2);
  return kgPerDay * 7;
}

export function meanKgIn(readings: readonly WeightReading[], range: DayRange): number | null {
  const inside = readings.filter(({ day }) => isInRange(day, range));
  return inside.length > 0 ? meanKg(inside) : null;
}

function meanKg(readings: readonly WeightReading[]): number {
  return sumOf(readings, ({ kg }) => kg) / readings.length;
}
