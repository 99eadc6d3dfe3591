import { firstOfMonth, lastDays, monthOf, type DayRange } from "@stomp/rules/calendar";
import { stepsByDay } from "@stomp/rules/health/steps";
import { currentStreak, dayLogOf, isActiveDay, type DayLog } from "@stomp/rules/progress/streak";
import { addDays, daysBetween, type Day } from "@stomp/rules/time";
import { monthsBefore, withKeptResults, type Keep } from "../../data/keptResults";
import { findFirstDay, listRecords } from "../../data/records";
import type { LocalDb } from "../../device/localDb";

export const STREAK_TOPICS = ["activity", "steps"];

async function readDayLog(db: LocalDb, days: DayRange): Promise<DayLog> {
  const activities = await listRecords(db, "activity", { days });
  const steps = await listRecords(db, "steps", { days });
  return dayLogOf(
    activities.map(({ body }) => body),
    stepsByDay(steps.map(({ body }) => body)),
  );
}

export async function readWholeDayLog(db: LocalDb, today: Day): Promise<DayLog> {
  const firstDay = (await findFirstDay(db, STREAK_TOPICS)) ?? today;
  return withKeptResults(db, async (keep) => {
    const months = [];
    for (let day = firstOfMonth(firstDay); day <= today; day = firstOfMonth(day, 1)) {
      const month = monthOf(day);
      months.push(await keep("dayLog", month, async () => [...(await readDayLog(db, month))]));
    }
    return new Map(months.flat());
  });
}

/** Reads one month's records, however long the streak is. */
export async function readStreak(
  db: LocalDb,
  today: Day,
): Promise<{ dayCount: number; isTodayActive: boolean }> {
  const isTodayActive = isActiveDay((await readDayLog(db, lastDays(1, today))).get(today));
  const before = await withKeptResults(db, (keep) => countStreakBefore(db, keep, today));
  return { dayCount: before + Number(isTodayActive), isTodayActive };
}

async function countStreakBefore(db: LocalDb, keep: Keep, day: Day): Promise<number> {
  const to = addDays(day, -1);
  const from = firstOfMonth(to);
  const dayCount = currentStreak(await readDayLog(db, { from, to }), day);
  if (dayCount < daysBetween(from, day)) return dayCount;
  const countEarlier = () => countStreakBefore(db, keep, from);
  return dayCount + (await keep("streak", monthsBefore(from), countEarlier));
}
