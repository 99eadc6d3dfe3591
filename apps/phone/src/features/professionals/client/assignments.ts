import type { RecordBody } from "@stomp/contract/records";
import { isInRange, type DayRange } from "@stomp/rules/calendar";
import { addDays, dayInZone, HOUR_MS } from "@stomp/rules/time";
import type { UseQueryResult } from "@tanstack/react-query";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ListTodo from "lucide-react-native/icons/list-todo";
import { useLocalQuery } from "../../../data/hooks";
import { findRecords, listRecords, type SyncState } from "../../../data/records";
import type { Session } from "../../../data/session";
import type { AgendaItem, AgendaSource } from "../../schedule/agenda";
import { agendaTexts } from "../texts/agenda";

const REMINDER_LEAD_MS = HOUR_MS;
const TASK_TOPICS = ["assignedTask", "taskMark"];

type AssignedTask = RecordBody<"assignedTask"> & {
  id: string;
  isDone: boolean;
  syncState: SyncState;
};

/** The soonest first. */
async function readTasks({ db }: Session, days?: DayRange): Promise<AssignedTask[]> {
  const tasks = await listRecords(db, "assignedTask", { days });
  const marks = await findRecords(
    db,
    "taskMark",
    tasks.map(({ id }) => id),
  );
  return tasks
    .map(({ id, body }) => ({
      ...body,
      id,
      isDone: marks.has(id),
      syncState: marks.get(id)?.syncState ?? "synced",
    }))
    .sort((a, b) => a.dueAtMs - b.dueAtMs);
}

export function useAssignedTasks(): UseQueryResult<AssignedTask[]> {
  return useLocalQuery({ key: ["assignedTasks"], topics: TASK_TOPICS, read: readTasks });
}

export const assignmentsAgenda: AgendaSource = {
  topics: [...TASK_TOPICS, "appointment"],

  async read(session, days, { language, format }) {
    const timesOf = (atMs: number) => ({
      day: dayInZone(atMs, format.timeZone),
      startAtMs: atMs,
      remindAtMs: atMs - REMINDER_LEAD_MS,
    });
    // Both are filed under their UTC day, which may be one off the athlete's.
    const around = { from: addDays(days.from, -1), to: addDays(days.to, 1) };
    const tasks = (await readTasks(session, around)).map(
      ({ id, dueAtMs, title, professionalName, isDone, syncState }): AgendaItem => ({
        ...timesOf(dueAtMs),
        key: `task:${id}`,
        title,
        detail: professionalName,
        icon: ListTodo,
        isDone,
        syncState,
        open: (navigation) => navigation.navigate("AssignedTask", { id }),
      }),
    );
    const appointments = (await listRecords(session.db, "appointment", { days: around })).map(
      ({ id, body }): AgendaItem => ({
        ...timesOf(body.startAtMs),
        key: `appointment:${id}`,
        title: agendaTexts[language]("appointmentWith", { name: body.professionalName }),
        detail: body.place,
        icon: CalendarClock,
        isDone: false,
        open: (navigation) => navigation.navigate("Appointment", { id }),
      }),
    );
    return [...tasks, ...appointments].filter(({ day }) => isInRange(day, days));
  },
};
