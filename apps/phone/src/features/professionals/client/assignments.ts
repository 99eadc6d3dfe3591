import type { RecordBody } from "@stomp/contract/records";
import { isInRange } from "@stomp/rules/calendar";
import { dayInZone, HOUR_MS } from "@stomp/rules/time";
import type { UseQueryResult } from "@tanstack/react-query";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ListTodo from "lucide-react-native/icons/list-todo";
import { useLocalQuery } from "../../../data/hooks";
import { listRecords, type SyncState } from "../../../data/records";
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
async function readTasks({ db }: Session): Promise<AssignedTask[]> {
  const marks = new Map((await listRecords(db, "taskMark")).map((mark) => [mark.id, mark]));
  return (await listRecords(db, "assignedTask"))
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
    const tasks = (await readTasks(session)).map(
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
    const appointments = (await listRecords(session.db, "appointment")).map(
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
