import type { Sport } from "@stomp/rules/activities/sport";
import type { DayRange } from "@stomp/rules/calendar";
import type { Day } from "@stomp/rules/time";
import type { Topic } from "../../data/localData";
import type { SyncState } from "../../data/records";
import { perSession, type Session } from "../../data/session";
import type { Wording } from "../../i18n/wording";
import type { AppNavigation } from "../../navigation/navigation";
import type { IconSource } from "../../ui/Icon";

/** Something planned for a day, worded by the area that it comes from. */
export type AgendaItem = {
  /** Unique among all areas' items. */
  key: string;
  day: Day;
  /** Null where any time of the day will do. */
  startAtMs: number | null;
  remindAtMs: number | null;
  title: string;
  detail?: string;
  icon: IconSource;
  /** Only workouts have one. Home offers the next of them. */
  sport?: Sport;
  isDone: boolean;
  syncState?: SyncState;
  open(navigation: AppNavigation): void;
  /** What Home's Start button does, where that is more than recording its sport. */
  start?(navigation: AppNavigation): void;
};

export type AgendaSource = {
  /** The changes after which it is read again. */
  topics: Topic[];
  /** Reads the phone's own database only, since reminders are planned offline too. */
  read(session: Session, days: DayRange, wording: Wording): Promise<AgendaItem[]>;
};

const sourcesOf = perSession((): AgendaSource[] => []);

/** Puts an area's items in the Schedule, its reminders and Home. Call it first thing in the area's `start`. */
export function addAgendaSource(session: Session, source: AgendaSource): void {
  sourcesOf(session).push(source);
}

export function agendaTopics(session: Session): Topic[] {
  return sourcesOf(session).flatMap(({ topics }) => topics);
}

/** In the order of time, with a day's untimed items first. */
export async function readAgenda(
  session: Session,
  days: DayRange,
  wording: Wording,
): Promise<AgendaItem[]> {
  const lists = await Promise.all(
    sourcesOf(session).map(({ read }) => read(session, days, wording)),
  );
  return lists
    .flat()
    .sort(
      (a, b) => Date.parse(a.day) - Date.parse(b.day) || (a.startAtMs ?? 0) - (b.startAtMs ?? 0),
    );
}
