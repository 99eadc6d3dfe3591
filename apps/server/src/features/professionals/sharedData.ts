import type { SharedData, SharedDiary } from "@stomp/contract/professionals/sharedData";
import type { RecordBody, RecordKind } from "@stomp/contract/records";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { isInRange, type DayRange } from "@stomp/rules/calendar";
import { sumOf } from "@stomp/rules/lists";
import { SHARED_DAYS, type ChartedCategory } from "@stomp/rules/professionals/sharing";
import { addDays, utcDay, type Day } from "@stomp/rules/time";
import type { Call } from "../../call";
import { findRecord, listRecords } from "../../records/records";
import type { Link } from "./access";
import { listSharedEntries } from "./consents";

export async function readSharedData(call: Call, link: Link): Promise<SharedData> {
  async function readIfShared<Kind extends RecordKind>(
    category: ChartedCategory,
    kind: Kind,
  ): Promise<RecordBody<Kind>[] | null> {
    if (!link.shared.includes(category)) return null;
    const records = await listRecords(call.db, {
      userId: link.clientId,
      kind,
      days: sharedDays(category, call.nowMs),
    });
    return records.map(({ body }) => body);
  }

  return {
    activities: await readIfShared("activities", "activity"),
    painDays: link.shared.includes("activities") ? await listPainDays(call, link) : null,
    weight: await readIfShared("weight", "weight"),
    steps: await readIfShared("steps", "steps"),
    entries: await listSharedEntries(call.db, link),
  };
}

/** The targets are this professional's or the client's own, and never another professional's. */
export async function readSharedDiary({ db }: Call, link: Link, day: Day): Promise<SharedDiary> {
  if (!link.shared.includes("food")) return { diary: null };
  const userId = link.clientId;
  const days = { from: day, to: day };
  const meals = await listRecords(db, { userId, kind: "meal", days });
  const drinks = await listRecords(db, { userId, kind: "drink", days });
  const plan =
    (await findRecord(db, { userId, kind: "assignedNutritionPlan", id: link.id })) ??
    (await findRecord(db, { userId, kind: "nutritionPlan", id: SOLE_ID }));
  return { diary: { meals, waterMl: sumOf(drinks, ({ body }) => body.ml), plan } };
}

async function listPainDays({ db, nowMs }: Call, link: Link): Promise<Day[]> {
  const marks = await listRecords(db, { userId: link.clientId, kind: "planMark" });
  const days = marks.filter(({ body }) => body.status === "pain").map(({ body }) => body.markedOn);
  const range = sharedDays("activities", nowMs);
  return [...new Set(days)]
    .filter((day) => isInRange(day, range))
    .sort()
    .reverse();
}

/** It reaches UTC's tomorrow, which is already today for some clients. */
function sharedDays(category: ChartedCategory, nowMs: number): DayRange {
  const today = utcDay(nowMs);
  return { from: addDays(today, 1 - SHARED_DAYS[category]), to: addDays(today, 1) };
}
