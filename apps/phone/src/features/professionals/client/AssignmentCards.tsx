import { endMsOf } from "@stomp/rules/professionals/timeSpan";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Salad from "lucide-react-native/icons/salad";
import { useRecords } from "../../../data/hooks";
import { useFormat, useTexts } from "../../../i18n/wording";
import { useAppNavigation } from "../../../navigation/navigation";
import { Card, Section } from "../../../ui/Card";
import { IconDisc } from "../../../ui/Icon";
import { ListRow } from "../../../ui/ListRow";
import { useNowMs } from "../../../ui/useNow";
import { nutritionPlanTexts } from "../../nutrition/texts";
import { TaskDisc, useDueText } from "../taskStatus";
import { agendaTexts } from "../texts/agenda";
import { careTexts } from "../texts/care";
import { AppointmentCard } from "./AppointmentCard";
import { useAssignedTasks } from "./assignments";

/** Coming appointments, open tasks and nutrition plans: those of one link, or else of all. */
export function AssignmentCards({ linkId }: { linkId?: string }) {
  const t = useTexts(careTexts);
  const agenda = useTexts(agendaTexts);
  const planLabel = useTexts(nutritionPlanTexts)("plan");
  const format = useFormat();
  const dueText = useDueText();
  const { navigate } = useAppNavigation();
  const { appointments, tasks, plans } = useOpenAssignments(linkId);
  const [next, ...later] = appointments;
  const rowCount = later.length + tasks.length + plans.length;

  return (
    <>
      {next && (
        <AppointmentCard
          appointment={next.body}
          onPress={() => navigate("Appointment", { id: next.id })}
        />
      )}
      {rowCount > 0 && (
        <Section title={t("forYou")}>
          <Card isFlush>
            {later.map(({ id, body }) => (
              <ListRow
                key={id}
                leading={<IconDisc icon={CalendarClock} />}
                title={agenda("appointmentWith", { name: body.professionalName })}
                detail={format.dateTime(body.startAtMs)}
                onPress={() => navigate("Appointment", { id })}
              />
            ))}
            {tasks.map((task) => (
              <ListRow
                key={task.id}
                leading={<TaskDisc task={task} />}
                title={task.title}
                detail={dueText(task)}
                onPress={() => navigate("AssignedTask", { id: task.id })}
              />
            ))}
            {plans.map(({ id, body }) => (
              <ListRow
                key={id}
                leading={<IconDisc icon={Salad} />}
                title={planLabel}
                detail={body.name}
                onPress={() => navigate("NutritionPlan")}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

function useOpenAssignments(linkId: string | undefined) {
  const nowMs = useNowMs();
  const isShown = (id: string) => linkId === undefined || id === linkId;
  return {
    appointments: (useRecords("appointment").data ?? [])
      .filter(({ body }) => isShown(body.linkId) && endMsOf(body) > nowMs)
      .sort((a, b) => a.body.startAtMs - b.body.startAtMs),
    tasks: (useAssignedTasks().data ?? []).filter((task) => isShown(task.linkId) && !task.isDone),
    // A plan's id is its link's.
    plans: (useRecords("assignedNutritionPlan").data ?? []).filter(({ id }) => isShown(id)),
  };
}
