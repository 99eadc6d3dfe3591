import { MAX_DAY_STEPS, stepDayId } from "@stomp/contract/health/schemas";
import { daysOf, lastDays } from "@stomp/rules/calendar";
import { dayInZone, MINUTE_MS, type Day } from "@stomp/rules/time";
import { instantOf } from "@stomp/rules/wallClock";
import { defineLocalValue } from "../../data/localValues";
import { findRecord, saveRecords, type RecordChange } from "../../data/records";
import type { Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import { wordingOf } from "../../i18n/wording";

/** As far back as the step counter remembers. */
const COUNTED_DAYS = 7;

/** A day keeps the start that it was first counted from, so a new time zone moves no step to a second day. */
const dayStarts = defineLocalValue<Record<Day, number>>("stepDayStarts", {});

/** Reads the step counter when the app comes on screen, and each minute while it stays there. */
export function keepStepsCounted(session: Session): Unsubscribe {
  let timer: ReturnType<typeof setInterval> | undefined;
  const count = () => void storeSteps(session).catch(console.error);
  const unsubscribe = session.device.foreground.subscribe((isOnScreen) => {
    clearInterval(timer);
    if (!isOnScreen) return;
    count();
    timer = setInterval(count, MINUTE_MS);
  });
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** A day's count never falls, since a counter that was reset has only forgotten steps. */
export async function storeSteps(session: Session): Promise<void> {
  const { stepCounter } = session.device;
  if ((await stepCounter.readAccess()) !== "granted") return;

  const changes: RecordChange[] = [];
  for (const { day, fromMs, toMs } of await fixDaySpans(session)) {
    const counted = await stepCounter.countSteps(fromMs, toMs);
    const steps = Math.min(MAX_DAY_STEPS, Math.round(counted ?? 0));
    const id = stepDayId(day, session.writerId);
    const stored = await findRecord(session.db, "steps", id);
    if (steps > (stored?.body.steps ?? 0))
      changes.push({ kind: "steps", id, day, body: { day, source: "phone", steps } });
  }
  if (changes.length > 0) await saveRecords(session, changes);
}

async function fixDaySpans(
  session: Session,
): Promise<{ day: Day; fromMs: number; toMs: number }[]> {
  const { timeZone } = wordingOf(session).format;
  const nowMs = session.device.clock.nowMs();
  const known = await dayStarts.read(session.db);
  const starts = daysOf(lastDays(COUNTED_DAYS, dayInZone(nowMs, timeZone))).map(
    (day) => [day, known[day] ?? instantOf({ day, minuteOfDay: 0 }, timeZone)] as const,
  );
  await session.db.transaction((sql) => dayStarts.write(sql, Object.fromEntries(starts)));
  return starts.map(([day, fromMs], index) => ({
    day,
    fromMs,
    toMs: starts[index + 1]?.[1] ?? nowMs,
  }));
}
