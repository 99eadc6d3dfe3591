import {
  waterRemindersPreference,
  weighInReminderPreference,
} from "@stomp/contract/schedule/preferences";
import { weekdayOf } from "@stomp/rules/calendar";
import {
  minutesBefore,
  nextInstantOf,
  timesBetween,
  type RepeatingTime,
} from "@stomp/rules/schedule/occurrences";
import { addDays, dayInZone } from "@stomp/rules/time";
import { wallClockAt } from "@stomp/rules/wallClock";
import { oneAtATime } from "../../data/oneAtATime";
import type { Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import type { Alert, Reminder, ReminderTime } from "../../device/notifications";
import { wordingOf, type Wording } from "../../i18n/wording";
import { clockTimeText } from "../../ui/dateFields";
import { agendaTopics, readAgenda } from "./agenda";
import { reminderTexts } from "./texts";
import { listWeeklyWorkouts, workoutTitle } from "./workouts";

/** iOS drops all but this many pending notifications. */
const MAX_PENDING_REMINDERS = 64;
const PLANNED_DAYS = 120;

type Planned = Reminder & { nextAtMs: number };
type Repeating = Alert & { time: RepeatingTime };

/** Plans again after each change, and whenever the app comes on screen, perhaps in another time zone. */
export function keepRemindersPlanned(session: Session): Unsubscribe {
  const inTurn = oneAtATime();
  let isStopped = false;

  function replan(): void {
    inTurn(async () => {
      const reminders = await planReminders(session);
      if (!isStopped) await session.device.notifier.setReminders("schedule", reminders);
    }).catch(console.error);
  }

  const isWatched = (topic: string) =>
    topic === "preference" || agendaTopics(session).includes(topic);
  const subscriptions = [
    session.onChange((topics) => topics.some(isWatched) && replan()),
    session.device.foreground.subscribe((isOnScreen) => isOnScreen && replan()),
  ];
  return () => {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

export async function askToRemind({ device, queryClient }: Session): Promise<void> {
  queryClient.setQueryData(["alertPermission"], await device.notifier.requestPermission());
}

async function planReminders(session: Session): Promise<Reminder[]> {
  const wording = wordingOf(session);
  const nowMs = session.device.clock.nowMs();
  const zones = { athlete: wording.format.timeZone, phone: session.device.readLocale().timeZone };

  function planRepeating({ time, ...alert }: Repeating): Planned {
    const nextAtMs = nextInstantOf(time, nowMs, zones.athlete);
    const onPhone = zones.phone === zones.athlete ? time : asSeenIn(zones.phone, time, nextAtMs);
    return { ...alert, nextAtMs, when: reminderTimeOf(onPhone) };
  }

  const repeating = [
    ...(await weeklyWorkoutReminders(session, wording)),
    ...waterReminders(session, wording),
    ...weighInReminders(session, wording),
  ];
  return [...repeating.map(planRepeating), ...(await agendaReminders(session, wording, nowMs))]
    .sort((a, b) => a.nextAtMs - b.nextAtMs)
    .slice(0, MAX_PENDING_REMINDERS);
}

async function agendaReminders(
  session: Session,
  wording: Wording,
  nowMs: number,
): Promise<Planned[]> {
  const today = dayInZone(nowMs, wording.format.timeZone);
  const items = await readAgenda(
    session,
    { from: today, to: addDays(today, PLANNED_DAYS) },
    wording,
  );
  return items.flatMap(({ key, title, detail, startAtMs, remindAtMs, isDone }): Planned[] => {
    if (isDone || remindAtMs === null || remindAtMs <= nowMs) return [];
    const body = startAtMs === null ? detail : wording.format.dateTime(startAtMs);
    return [
      {
        id: key,
        title,
        body,
        opens: { name: "Schedule" },
        when: { atMs: remindAtMs },
        nextAtMs: remindAtMs,
      },
    ];
  });
}

async function weeklyWorkoutReminders(session: Session, wording: Wording): Promise<Repeating[]> {
  return (await listWeeklyWorkouts(session)).flatMap(({ id, body }): Repeating[] => {
    const { minuteOfDay, reminderMin } = body;
    if (reminderMin === null) return [];
    return body.weekdays.map((weekday) => ({
      id: `workout:${id}:${weekday}`,
      title: workoutTitle(body, wording),
      body: reminderTexts[wording.language]("startsAt", {
        time: clockTimeText(wording.format, minuteOfDay),
      }),
      opens: { name: "Schedule" },
      time: minutesBefore({ weekday, minuteOfDay }, reminderMin),
    }));
  });
}

function waterReminders({ preferences }: Session, { language }: Wording): Repeating[] {
  const { isOn, ...span } = preferences.get(waterRemindersPreference);
  if (!isOn) return [];
  const title = reminderTexts[language]("drinkNow");
  return timesBetween(span).map((time) => ({
    id: `water:${time.minuteOfDay}`,
    title,
    opens: { name: "Water" },
    time,
  }));
}

function weighInReminders({ preferences }: Session, { language }: Wording): Repeating[] {
  const { isOn, ...time } = preferences.get(weighInReminderPreference);
  if (!isOn) return [];
  return [
    { id: "weighIn", title: reminderTexts[language]("weighNow"), opens: { name: "Weight" }, time },
  ];
}

/** The system repeats by the phone's clock, which differs from the athlete's if they chose a zone. */
function asSeenIn(timeZone: string, { weekday }: RepeatingTime, nextAtMs: number): RepeatingTime {
  const { day, minuteOfDay } = wallClockAt(nextAtMs, timeZone);
  return { minuteOfDay, weekday: weekday === undefined ? undefined : weekdayOf(day) };
}

function reminderTimeOf({ minuteOfDay, weekday }: RepeatingTime): ReminderTime {
  const time = { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
  // The notifier's week starts on Sunday.
  return weekday === undefined ? time : { ...time, weekday: (weekday + 1) % 7 };
}
