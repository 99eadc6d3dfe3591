import { lastDays, type DayRange } from "@stomp/rules/calendar";
import { stepsByDay } from "@stomp/rules/health/steps";
import { currentStreak, dayLogOf, isActiveDay, type DayLog } from "@stomp/rules/progress/streak";
import type { Day } from "@stomp/rules/time";
import { listRecords } from "../../data/records";
import type { LocalDb } from "../../device/localDb";

export const STREAK_TOPICS = ["activity", "steps"];
const FIRST_LOOK_BACK_DAYS = 16;

export async function readDayLog(db: LocalDb, days?: DayRange): Promise<DayLog> {
  const activities = await listRecords(db, "activity", { days });
  const steps = await listRecords(db, "steps", { days });
  return dayLogOf(
    activities.map(({ body }) => body),
    stepsByDay(steps.map(({ body }) => body)),
  );
}

/** Reads back only as far as the streak goes, however long the history is. */
export async function readStreak(
  db: LocalDb,
  today: Day,
): Promise<{ dayCount: number; isTodayActive: boolean }> {
  for (let lookBackDays = FIRST_LOOK_BACK_DAYS; ; lookBackDays *= 4) {
    const log = await readDayLog(db, lastDays(lookBackDays + 1, today));
    const dayCount = currentStreak(log, today);
    if (dayCount < lookBackDays) return { dayCount, isTodayActive: isActiveDay(log.get(today)) };
  }
}
