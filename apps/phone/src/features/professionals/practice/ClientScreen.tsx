import { targetsOf } from "@stomp/rules/nutrition/nutrients";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import ListTodo from "lucide-react-native/icons/list-todo";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Salad from "lucide-react-native/icons/salad";
import { useState, type ReactNode } from "react";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { useRefresh } from "../../../data/useRefresh";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { Section } from "../../../ui/Card";
import { PagedList } from "../../../ui/List";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { Segmented } from "../../../ui/Segmented";
import { QueryPlaceholder, shownData } from "../../../ui/states";
import { NutrientStats } from "../../nutrition/NutrientStats";
import { EndLinkCard } from "../EndLinkCard";
import { CareNotes } from "../file/CareNotes";
import { SharedFood } from "../file/SharedFood";
import { SharedProgress } from "../file/SharedProgress";
import { TaskDisc, useDueText } from "../taskStatus";
import { agendaTexts } from "../texts/agenda";
import { careTexts } from "../texts/care";

const PARTS = ["progress", "food", "tasks", "careFile"] as const;
type Part = (typeof PARTS)[number];

type PartProps = { linkId: string; tabs: ReactNode; title: string };

const PART_SCREENS = {
  progress: ProgressPart,
  food: FoodPart,
  tasks: TasksPart,
  careFile: CareFilePart,
};

export function ClientScreen({ route }: ScreenProps<"Client">) {
  const { linkId } = route.params;
  const t = useTexts(careTexts);

  const [part, setPart] = useState<Part>("progress");
  const query = useQuery(useApi().professionals.pro.getClient.queryOptions({ input: { linkId } }));
  const client = shownData(query);
  if (!client)
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );

  const PartScreen = PART_SCREENS[part];
  return (
    <PartScreen
      linkId={linkId}
      title={client.athlete.name}
      tabs={
        <Segmented
          options={PARTS.map((value) => ({ value, label: t(value) }))}
          value={part}
          onChange={setPart}
        />
      }
    />
  );
}

function ProgressPart({ linkId, tabs, title }: PartProps) {
  const { navigate } = useAppNavigation();
  const label = useTexts(agendaTexts)("addAppointment");
  return (
    <Screen
      title={title}
      onRefresh={useRefresh("professionals")}
      footer={
        <Button
          icon={CalendarPlus}
          label={label}
          onPress={() => navigate("AgendaSlot", { linkId })}
        />
      }
    >
      {tabs}
      <SharedProgress side="pro" linkId={linkId} />
      <EndLinkCard side="pro" linkId={linkId} />
    </Screen>
  );
}

function FoodPart({ linkId, tabs, title }: PartProps) {
  const t = useTexts(careTexts);
  const { navigate } = useAppNavigation();
  const plan = useQuery(useApi().professionals.pro.getMealPlan.queryOptions({ input: { linkId } }))
    .data?.plan;
  const footer = plan !== undefined && (
    <Button
      icon={Salad}
      label={t(plan ? "editPlan" : "assignPlan")}
      onPress={() => navigate("ClientMealPlan", { linkId, plan })}
    />
  );
  return (
    <Screen title={title} onRefresh={useRefresh("professionals")} footer={footer}>
      {tabs}
      <SharedFood side="pro" linkId={linkId} />
      {plan && (
        <Section title={t("assignedPlan", { name: plan.name })}>
          <NutrientStats nutrients={targetsOf(plan)} />
        </Section>
      )}
    </Screen>
  );
}

function TasksPart({ linkId, tabs, title }: PartProps) {
  const t = useTexts(careTexts);
  const dueText = useDueText();
  const { navigate } = useAppNavigation();
  const tasks = useInfiniteQuery(
    useApi().professionals.pro.listTasks.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ linkId, cursor }),
    }),
  );
  return (
    <Screen
      title={title}
      layout="fixed"
      footer={
        <Button
          icon={ListTodo}
          label={t("assignTask")}
          onPress={() => navigate("ClientTask", { linkId })}
        />
      }
    >
      <PagedList
        query={tasks}
        header={tabs}
        keyOf={({ id }) => id}
        renderItem={(task) => (
          <ListRow
            leading={<TaskDisc task={task} />}
            title={task.title}
            detail={dueText(task)}
            onPress={() => navigate("ClientTask", { linkId, task })}
          />
        )}
        empty={{ icon: ListTodo, title: t("noTasks"), body: t("noTasksBody") }}
      />
    </Screen>
  );
}

function CareFilePart({ linkId, tabs, title }: PartProps) {
  const { navigate } = useAppNavigation();
  const label = useTexts(careTexts)("addNote");
  return (
    <Screen
      title={title}
      layout="fixed"
      footer={
        <Button icon={NotebookPen} label={label} onPress={() => navigate("CareNote", { linkId })} />
      }
    >
      <CareNotes side="pro" linkId={linkId} header={tabs} />
    </Screen>
  );
}
