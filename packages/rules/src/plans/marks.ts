import { isRun } from "../activities/sport";
import { daysOf, isInRange, type DayRange } from "../calendar";
import { addDays, type Day } from "../time";
import { isHard, type PlannedSession } from "./plan";
import type { Training } from "./recentRunning";

const PAIN_DAYS = 7;
const PAIN_SIZE = 0.7;
const MAX_MOVE_DAYS = 7;
const MAX_HARD_DAYS_IN_A_ROW = 2;

export const MARK_STATUSES = ["done", "missed", "pain"] as const;
export type MarkStatus = (typeof MARK_STATUSES)[number];

export type Mark = { sessionKey: string; status: MarkStatus; markedOn: Day; markedAtMs: number };

export type CalendarSession = PlannedSession & {
  key: string;
  status: MarkStatus | "todo";
  /** Its distance before any pain. */
  plannedM: number;
  followsPain: boolean;
  movedFrom?: Day;
  movedTo?: Day;
  /** The longest run of its day. */
  run?: Training;
};

/** The plan as it now stands. The plan itself never changes, so taking a mark away undoes it. */
export function calendarOf(
  planned: readonly PlannedSession[],
  marks: readonly Mark[],
  activities: readonly Training[] = [],
): CalendarSession[] {
  const sessions = planned.map((session): CalendarSession => ({
    ...session,
    key: session.day,
    status: "todo",
    plannedM: session.distanceM,
    followsPain: false,
  }));
  const painWindows: DayRange[] = [];

  for (const { sessionKey, status, markedOn } of [...marks].sort(
    (a, b) => a.markedAtMs - b.markedAtMs,
  )) {
    const session = sessions.find(({ key }) => key === sessionKey);
    if (!session) continue;
    session.status = status;
    if (status === "pain")
      painWindows.push(daysAfter(markedOn > session.day ? markedOn : session.day, PAIN_DAYS));
    if (status === "missed") moveOnce(session, sessions, markedOn);
  }
  return sessions
    .map((session) => withRun(afterPain(session, painWindows), activities))
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day));
}

/** The key of the session that a missed one becomes. */
export function movedKeyOf(key: string): string {
  return `${key}-moved`;
}

function moveOnce(missed: CalendarSession, sessions: CalendarSession[], today: Day): void {
  if (missed.movedFrom) return;
  const raceDay = sessions.find(({ kind }) => kind === "race")!.day;
  const day = daysOf(daysAfter(missed.day, MAX_MOVE_DAYS))
    .filter(
      (each) =>
        each >= today && each < raceDay && sessions.every((session) => session.day !== each),
    )
    .find(
      (restDay) =>
        !isHard(missed.kind) || hardDaysBeside(restDay, sessions) < MAX_HARD_DAYS_IN_A_ROW,
    );
  if (!day) return;
  sessions.push({
    ...missed,
    key: movedKeyOf(missed.key),
    day,
    status: "todo",
    movedFrom: missed.day,
  });
  missed.movedTo = day;
}

/** The unbroken hard days just before a day, plus those just after it. */
function hardDaysBeside(day: Day, sessions: readonly CalendarSession[]): number {
  const hardDays = new Set(
    sessions
      .filter(({ kind, status }) => isHard(kind) && status !== "missed")
      .map((session) => session.day),
  );
  let [before, after] = [0, 0];
  while (hardDays.has(addDays(day, -before - 1))) before++;
  while (hardDays.has(addDays(day, after + 1))) after++;
  return before + after;
}

function afterPain(session: CalendarSession, windows: readonly DayRange[]): CalendarSession {
  if (!windows.some((window) => isInRange(session.day, window))) return session;
  const size = session.kind === "race" ? 1 : PAIN_SIZE;
  return { ...session, followsPain: true, distanceM: Math.round(session.plannedM * size) };
}

function withRun(session: CalendarSession, activities: readonly Training[]): CalendarSession {
  const [run] = activities
    .filter(({ day, sport }) => day === session.day && isRun(sport))
    .sort((a, b) => b.distanceM - a.distanceM);
  if (!run || session.status === "missed") return session;
  return { ...session, run, status: session.status === "todo" ? "done" : session.status };
}

function daysAfter(day: Day, count: number): DayRange {
  return { from: addDays(day, 1), to: addDays(day, count) };
}
