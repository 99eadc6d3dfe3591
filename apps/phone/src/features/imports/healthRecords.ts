import { MAX_DAY_STEPS, stepDayId, weighIn } from "@stomp/contract/health/schemas";
import { addDays, dayInZone, type Day } from "@stomp/rules/time";
import { instantOf } from "@stomp/rules/wallClock";
import { defineLocalValue } from "../../data/localValues";
import { listRecords, saveRecords, type RecordChange } from "../../data/records";
import type { Session } from "../../data/session";
import { wordingOf } from "../../i18n/wording";
import { followChanges } from "./healthLink";

const FIRST_STEP_DAYS = 90;
/** A watch may hand its steps to the store days late. */
const REREAD_STEP_DAYS = 7;

const stepsReadOn = defineLocalValue<Day | null>("healthStepsReadOn", null);

export async function readSteps(session: Session): Promise<void> {
  const { db, device } = session;
  // The store cuts its days at the phone's midnight, whatever zone the athlete has chosen.
  const { timeZone } = device.readLocale();
  const toMs = device.clock.nowMs();
  const today = dayInZone(toMs, timeZone);
  const lastDay = await stepsReadOn.read(db);
  const from = lastDay ? addDays(lastDay, -REREAD_STEP_DAYS) : addDays(today, -FIRST_STEP_DAYS);

  const fromMs = instantOf({ day: from, minuteOfDay: 0 }, timeZone);
  const totals = await device.healthStore.readDailySteps({ fromMs, toMs, timeZone });
  const known = await listRecords(db, "steps", { days: { from, to: today } });
  const knownSteps = new Map(known.map(({ id, body }) => [id, body.steps]));
  const changes = totals.flatMap(({ day, steps }): RecordChange[] => {
    const id = stepDayId(day, "health");
    const isNews = steps !== (knownSteps.get(id) ?? 0) && steps <= MAX_DAY_STEPS;
    return isNews ? [{ kind: "steps", id, day, body: { day, source: "health", steps } }] : [];
  });
  if (changes.length > 0) await saveRecords(session, changes);
  await db.transaction((sql) => stepsReadOn.write(sql, today));
}

export function readWeights(session: Session): Promise<void> {
  const { timeZone } = wordingOf(session).format;
  return followChanges(
    session,
    "healthWeightCursor",
    session.device.healthStore.readWeights,
    async ({ items, deletedIds }) => {
      const added = items.flatMap(({ id, atMs, kg }): RecordChange[] => {
        const day = dayInZone(atMs, timeZone);
        const body = weighIn.safeParse({ day, kg, bodyFatPct: null, source: "health" }).data;
        return body ? [{ kind: "weight", id, day, body }] : [];
      });
      const changes = [
        ...added,
        ...deletedIds.map((id): RecordChange => ({ kind: "weight", id, body: null })),
      ];
      if (changes.length > 0) await saveRecords(session, changes);
    },
  );
}
