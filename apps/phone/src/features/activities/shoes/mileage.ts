import { monthOf, type DayRange } from "@stomp/rules/calendar";
import { listEntries } from "../../../data/entries";
import { monthsBefore, withKeptResults, type Keep } from "../../../data/keptResults";
import { listRecords } from "../../../data/records";
import type { LocalDb } from "../../../device/localDb";

type MetresByShoe = Record<string, number>;

export function readMetresByShoe(db: LocalDb): Promise<MetresByShoe> {
  return withKeptResults(db, (keep) => addUp(db, keep));
}

/** Adds the latest month with an activity to the kept total of the months before it. */
async function addUp(db: LocalDb, keep: Keep, days?: DayRange): Promise<MetresByShoe> {
  const [latest] = await listRecords(db, "activity", { days, limit: 1 });
  if (!latest?.day) return {};
  const earlier = monthsBefore(latest.day);
  const metres = await keep("metresByShoe", earlier, () => addUp(db, keep, earlier));
  for (const { shoeId, distanceM } of await listEntries(db, "activity", monthOf(latest.day))) {
    if (shoeId) metres[shoeId] = (metres[shoeId] ?? 0) + distanceM;
  }
  return metres;
}
