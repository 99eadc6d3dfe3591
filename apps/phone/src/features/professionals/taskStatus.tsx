import type { Task } from "@stomp/contract/professionals/schemas";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import ListTodo from "lucide-react-native/icons/list-todo";
import { useFormat, useTexts } from "../../i18n/wording";
import { IconDisc } from "../../ui/Icon";
import { LeadCard } from "../../ui/LeadCard";
import { useNowMs } from "../../ui/useNow";
import { careTexts } from "./texts/care";

type Progress = Pick<Task, "isDone" | "dueAtMs">;

const LOOKS = {
  done: { icon: CircleCheck, colour: "accent" },
  overdue: { icon: ClockAlert, colour: "orange" },
  due: { icon: ListTodo, colour: "text" },
} as const;

function statusOf({ isDone, dueAtMs }: Progress, nowMs: number): keyof typeof LOOKS {
  if (isDone) return "done";
  return dueAtMs < nowMs ? "overdue" : "due";
}

export function TaskDisc({ task }: { task: Progress }) {
  return <IconDisc {...LOOKS[statusOf(task, useNowMs())]} />;
}

export function TaskCard({ task }: { task: Progress & Pick<Task, "title"> }) {
  return (
    <LeadCard {...LOOKS[statusOf(task, useNowMs())]} title={task.title} body={useDueText()(task)} />
  );
}

export function useDueText(): (task: Progress) => string {
  const t = useTexts(careTexts);
  const format = useFormat();
  const nowMs = useNowMs();
  return (task) => t(statusOf(task, nowMs), { when: format.dateTime(task.dueAtMs) });
}
