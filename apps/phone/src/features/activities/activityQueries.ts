import type { Activity } from "@stomp/contract/activities/schemas";
import { addDays } from "@stomp/rules/time";
import { listRecords, type LocalRecord } from "../../data/records";
import type { LocalDb } from "../../device/localDb";

const ALL_DAYS = { from: "0000-01-01", to: "9999-12-31" };

/** Reads back from the latest day, and only as far as it takes to find enough that match. */
export async function readLatestActivities(
  { db }: { db: LocalDb },
  count: number,
  matches: (activity: Activity) => boolean = () => true,
): Promise<LocalRecord<"activity">[]> {
  let found: LocalRecord<"activity">[] = [];
  let days = ALL_DAYS;
  for (let limit = count; found.length < count; limit *= 2) {
    const page = await listRecords(db, "activity", { days, limit });
    const oldestDay = page.at(-1)?.day;
    if (!oldestDay) break;
    // SQL orders by day alone, so the limit may have split the oldest day anywhere.
    const ofOldestDay = await listRecords(db, "activity", {
      days: { from: oldestDay, to: oldestDay },
    });
    const wholeDays = [...page.filter(({ day }) => day !== oldestDay), ...ofOldestDay];
    found = found.concat(wholeDays.filter(({ body }) => matches(body)));
    days = { ...days, to: addDays(oldestDay, -1) };
  }
  return found.sort(latestFirst).slice(0, count);
}

export function latestFirst(a: LocalRecord<"activity">, b: LocalRecord<"activity">): number {
  return Date.parse(b.body.startAt) - Date.parse(a.body.startAt);
}
