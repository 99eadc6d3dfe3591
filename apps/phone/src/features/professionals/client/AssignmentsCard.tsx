import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Salad from "lucide-react-native/icons/salad";
import { useRecord, useRecords } from "../../../data/hooks";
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
import { useAssignedTasks } from "./assignments";

/** One professional's plan, coming appointments and open tasks. */
export function AssignmentsCard({ linkId }: { linkId: string }) {
  const t = useTexts(careTexts);
  const planLabel = useTexts(nutritionPlanTexts)("plan");
  const appointmentLabel = useTexts(agendaTexts)("appointment");
  const format = useFormat();
  const dueText = useDueText();
  const nowMs = useNowMs();
  const { navigate } = useAppNavigation();

  const plan = useRecord("assignedNutritionPlan", linkId).data?.body;
  const appointments = (useRecords("appointment").data ?? [])
    .filter(({ body }) => body.linkId === linkId && body.startAtMs > nowMs)
    .sort((a, b) => a.body.startAtMs - b.body.startAtMs);
  const tasks = (useAssignedTasks().data ?? []).filter(
    (task) => task.linkId === linkId && !task.isDone,
  );
  if (!plan && appointments.length === 0 && tasks.length === 0) return null;

  return (
    <Section title={t("forYou")}>
      <Card isFlush>
        {appointments.map(({ id, body }) => (
          <ListRow
            key={id}
            leading={<IconDisc icon={CalendarClock} />}
            title={appointmentLabel}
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
        {plan && (
          <ListRow
            leading={<IconDisc icon={Salad} />}
            title={planLabel}
            detail={plan.name}
            onPress={() => navigate("NutritionPlan")}
          />
        )}
      </Card>
    </Section>
  );
}
