import { zodResolver } from "@hookform/resolvers/zod";
import { planRequest, type Plan } from "@stomp/contract/plans/schemas";
import { lastDays, weekOf } from "@stomp/rules/calendar";
import { latestRaceDay, makePlan } from "@stomp/rules/plans/makePlan";
import { DAYS_A_WEEK, GOALS_M } from "@stomp/rules/plans/plan";
import {
  presentRunningOf,
  RECENT_RESULT_DAYS,
  type Training,
} from "@stomp/rules/plans/recentRunning";
import { addDays, type Day } from "@stomp/rules/time";
import { useMutation } from "@tanstack/react-query";
import Trophy from "lucide-react-native/icons/trophy";
import { useForm, useWatch } from "react-hook-form";
import { useSession } from "../../../data/hooks";
import { useTexts } from "../../../i18n/wording";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { DayField } from "../../../ui/dateFields";
import { useDiscardGuard } from "../../../ui/feedback";
import { useField } from "../../../ui/FormSheet";
import { Screen } from "../../../ui/Screen";
import { Select } from "../../../ui/Select";
import { Loaded } from "../../../ui/states";
import { useToday } from "../../../ui/useNow";
import { useDistanceName } from "../../activities/records/texts";
import { useActivitiesIn } from "../../activities/useActivities";
import { WeekdaysField } from "../../schedule/WeekdaysField";
import { replacePlan } from "../activePlan";
import { PlanPreview, TooSoonBanner } from "./PlanPreview";
import { PresentRunningFields, type PlanControl } from "./PresentRunningFields";
import { newPlanTexts } from "./texts";

const SUGGESTED = { goalM: GOALS_M[0], weekdays: [1, 3, 6] };
const SUGGESTED_WEEKS = 12;

export function NewPlanSheet() {
  const today = useToday();
  return (
    <Loaded query={useActivitiesIn(lastDays(RECENT_RESULT_DAYS, today))}>
      {(recent) => <NewPlanForm recent={recent} today={today} />}
    </Loaded>
  );
}

function NewPlanForm({ recent, today }: { recent: Training[]; today: Day }) {
  const t = useTexts(newPlanTexts);
  const session = useSession();
  const present = presentRunningOf(recent, today);
  const { control, handleSubmit, formState } = useForm({
    mode: "onChange",
    resolver: zodResolver(planRequest),
    defaultValues: {
      ...SUGGESTED,
      ...present,
      startDay: today,
      raceDay: weekOf(addDays(today, 7 * SUGGESTED_WEEKS)).to,
    },
  });
  const request = planRequest.safeParse(useWatch({ control })).data;
  const programme = request && makePlan(request);
  const isTooSoon = request && !programme;
  const leave = useDiscardGuard(formState.isDirty);
  const start = useMutation({
    mutationFn: (plan: Plan) => replacePlan(session, plan),
    onSuccess: leave,
  });
  const submit = handleSubmit(
    (values) => programme && start.mutate({ ...values, ...programme, id: session.device.newId() }),
  );

  return (
    <Screen
      title={t("title")}
      footer={
        isTooSoon ? (
          <TooSoonBanner request={request} control={control} />
        ) : (
          <Button label={t("start")} isBusy={start.isPending} onPress={submit} />
        )
      }
    >
      <RaceFields control={control} today={today} />
      <WeekdaysField
        label={t("weekdays")}
        hint={t("weekdaysHint")}
        error={formState.errors.weekdays && t("weekdaysProblem", DAYS_A_WEEK)}
        {...useField(control, "weekdays")}
      />
      <PresentRunningFields control={control} isFromHistory={present.longestM > 0} />
      {programme && <PlanPreview request={request} programme={programme} />}
    </Screen>
  );
}

function RaceFields({ control, today }: { control: PlanControl; today: Day }) {
  const t = useTexts(newPlanTexts);
  const distanceName = useDistanceName();
  return (
    <Card isFlush>
      <Select
        icon={Trophy}
        label={t("goal")}
        options={GOALS_M.map((value) => ({ value, label: distanceName(value) }))}
        {...useField(control, "goalM")}
      />
      <DayField
        label={t("raceDay")}
        min={today}
        max={latestRaceDay(today)}
        {...useField(control, "raceDay")}
      />
    </Card>
  );
}
