import { isInRange, type DayRange } from "../calendar";
import { groupBy, sumOf } from "../lists";
import { daysBetween, utcDayNumber, type Day } from "../time";

/** The trend is a mean of the readings around a day, which count for less until this many days off. */
export const TREND_REACH_DAYS = 14;
const RATE_WINDOW_DAYS = 28;
const MIN_RATE_SPAN_DAYS = 7;

export type WeightReading = { day: Day; kg: number };
export type TrendPoint = WeightReading & { trendKg: number };

/** One point for each day with a reading, the oldest first. */
export function weightTrend(readings: readonly WeightReading[]): TrendPoint[] {
  const days = [...groupBy(readings, ({ day }) => day)]
    .map(([day, ofDay]) => ({ day, kg: meanKg(ofDay), dayNumber: utcDayNumber(Date.parse(day)) }))
    .sort((a, b) => a.dayNumber - b.dayNumber);
  return days.map(({ day, kg, dayNumber }, index) => {
    const nearby = days
      .slice(Math.max(0, index - TREND_REACH_DAYS), index + TREND_REACH_DAYS)
      .map((other) => ({
        kg: other.kg,
        pull: Math.max(0, TREND_REACH_DAYS - Math.abs(other.dayNumber - dayNumber)),
      }));
    const trendKg = sumOf(nearby, ({ kg, pull }) => kg * pull) / sumOf(nearby, ({ pull }) => pull);
    return { day, kg, trendKg };
  });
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
