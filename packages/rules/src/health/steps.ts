import type { Day } from "../time";

export const STEP_SOURCES = ["phone", "health"] as const;

export type StepCount = { day: Day; steps: number };

/** Sources count the same steps, so each day's largest count stands. */
export function stepsByDay(counts: Iterable<StepCount>): Map<Day, number> {
  const largest = new Map<Day, number>();
  for (const { day, steps } of counts) largest.set(day, Math.max(steps, largest.get(day) ?? 0));
  return largest;
}
