import { firstOfMonth, monthOf, weekOf, type DayRange } from "../calendar";
import { addDays, type Day } from "../time";

export const PERIOD_KINDS = ["week", "month", "year"] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];
export type Period = DayRange & { kind: PeriodKind };

export function periodOf(kind: PeriodKind, day: Day): Period {
  if (kind === "week") return { kind, ...weekOf(day) };
  if (kind === "month") return { kind, ...monthOf(day) };
  const year = day.slice(0, 4);
  return { kind, from: `${year}-01-01`, to: `${year}-12-31` };
}

export function stepPeriod({ kind, from, to }: Period, step: -1 | 1): Period {
  return periodOf(kind, addDays(step < 0 ? from : to, step));
}

export function monthsOfYear({ from }: DayRange): DayRange[] {
  return Array.from({ length: 12 }, (_, index) => monthOf(firstOfMonth(from, index)));
}
