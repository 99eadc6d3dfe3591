import ListTodo from "lucide-react-native/icons/list-todo";
import { useSaveRecord } from "../../../data/hooks";
import { useDevice } from "../../../device/context";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { Screen } from "../../../ui/Screen";
import { EmptyState, Loaded, SyncBadge } from "../../../ui/states";
import { Text } from "../../../ui/Text";
import { TaskCard } from "../taskStatus";
import { careTexts } from "../texts/care";
import { useAssignedTasks } from "./assignments";

export function AssignedTaskSheet({ route, navigation }: ScreenProps<"AssignedTask">) {
  const { id } = route.params;
  const t = useTexts(careTexts);

  const { clock } = useDevice();
  const save = useSaveRecord();
  const tasks = useAssignedTasks();
  const task = tasks.data?.find((task) => task.id === id);
  if (!task) {
    return (
      <Screen title={t("task")}>
        <Loaded query={tasks}>
          {() => <EmptyState icon={ListTodo} title={t("taskRemoved")} />}
        </Loaded>
      </Screen>
    );
  }

  const toggle = () =>
    save.mutate(
      { kind: "taskMark", id, body: task.isDone ? null : { doneAtMs: clock.nowMs() } },
      { onSuccess: navigation.goBack },
    );
  return (
    <Screen
      overline={task.professionalName}
      title={t("task")}
      actions={<SyncBadge state={task.syncState} />}
      footer={
        <Button
          variant={task.isDone ? "secondary" : "primary"}
          label={t(task.isDone ? "markOpen" : "markDone")}
          onPress={toggle}
        />
      }
    >
      <TaskCard task={task} />
      {task.notes ? (
        <Card>
          <Text selectable>{task.notes}</Text>
        </Card>
      ) : null}
    </Screen>
  );
}
