import type { Activity } from "@stomp/contract/activities/schemas";
import type { Workout } from "@stomp/contract/schedule/schemas";
import type { DayRange } from "@stomp/rules/calendar";
import { occurrencesIn } from "@stomp/rules/schedule/occurrences";
import { MINUTE_MS, type Day } from "@stomp/rules/time";
import { instantOf } from "@stomp/rules/wallClock";
import { listRecords, saveRecords, type LocalRecord } from "../../data/records";
import type { Session } from "../../data/session";
import type { Wording } from "../../i18n/wording";
import { SPORT_ICONS, sportTexts } from "../activities/sports";
import type { AgendaItem, AgendaSource } from "./agenda";
import { scheduleTexts } from "./texts";

/** A workout is filed under its last day, so that reading the coming days skips all that are over. */
const NEVER_ENDS = "9999-12-31";

export function saveWorkout(session: Session, id: string, body: Workout): Promise<void> {
  return saveRecords(session, [
    { kind: "workout", id, day: isWeekly(body) ? NEVER_ENDS : body.day, body },
  ]);
}

export function listWeeklyWorkouts({ db }: Session): Promise<LocalRecord<"workout">[]> {
  return listRecords(db, "workout", { days: { from: NEVER_ENDS, to: NEVER_ENDS } });
}

export function workoutTitle(
  { title, sport, distanceM }: Workout | Activity,
  { language, format }: Wording,
): string {
  const name = title || sportTexts[language](sport);
  return distanceM ? `${name} · ${format.roundDistance(distanceM)}` : name;
}

export const workoutAgenda: AgendaSource = {
  topics: ["workout", "activity"],
  read: readWorkoutItems,
};

async function readWorkoutItems(
  { db }: Session,
  days: DayRange,
  wording: Wording,
): Promise<AgendaItem[]> {
  const workouts = await listRecords(db, "workout", { days: { from: days.from, to: NEVER_ENDS } });
  const unmatched = await listRecords(db, "activity", { days });

  /** Each activity completes one workout of its day and sport. */
  function takeActivity(day: Day, { sport }: Workout): boolean {
    const index = unmatched.findIndex(({ body }) => body.day === day && body.sport === sport);
    if (index >= 0) unmatched.splice(index, 1);
    return index >= 0;
  }

  const planned = workouts
    .sort((a, b) => a.body.minuteOfDay - b.body.minuteOfDay)
    .flatMap((workout) =>
      occurrencesIn(workout.body, days).map((day) => ({
        ...itemOf(workout, day, wording),
        isDone: takeActivity(day, workout.body),
      })),
    );
  const logged = unmatched.filter(({ body }) => body.source === "manual");
  return [...planned, ...logged.map((activity) => loggedItemOf(activity, wording))];
}

/** An activity that was logged by hand and completed no workout. */
function loggedItemOf(
  { id, body, syncState }: LocalRecord<"activity">,
  wording: Wording,
): AgendaItem {
  return {
    key: `logged:${id}`,
    day: body.day,
    startAtMs: Date.parse(body.startAt),
    remindAtMs: null,
    title: workoutTitle(body, wording),
    icon: SPORT_ICONS[body.sport],
    isDone: true,
    syncState,
    open: (navigation) => navigation.navigate("Activity", { id }),
  };
}

function itemOf(
  { id, body, syncState }: LocalRecord<"workout">,
  day: Day,
  wording: Wording,
): Omit<AgendaItem, "isDone"> {
  const { sport, minuteOfDay, reminderMin } = body;
  const startAtMs = instantOf({ day, minuteOfDay }, wording.format.timeZone);
  return {
    key: `workout:${id}:${day}`,
    day,
    startAtMs,
    // A weekly workout has repeating reminders instead, which never run out.
    remindAtMs: reminderMin === null || isWeekly(body) ? null : startAtMs - reminderMin * MINUTE_MS,
    title: workoutTitle(body, wording),
    detail: isWeekly(body) ? scheduleTexts[wording.language]("weekly") : undefined,
    icon: SPORT_ICONS[sport],
    sport,
    syncState,
    open: (navigation) => navigation.navigate("Workout", { id, body }),
  };
}

function isWeekly({ weekdays }: Workout): boolean {
  return weekdays.length > 0;
}
