import { zodResolver } from "@hookform/resolvers/zod";
import { workout, type Workout } from "@stomp/contract/schedule/schemas";
import { weekdayOf } from "@stomp/rules/calendar";
import Bell from "lucide-react-native/icons/bell";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { useSession } from "../../data/hooks";
import { useEntryEditor } from "../../data/useEntryEditor";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { DayField, TimeField } from "../../ui/dateFields";
import { dayTexts } from "../../ui/DayPager";
import { FormText } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { Segmented } from "../../ui/Segmented";
import { Select } from "../../ui/Select";
import { useToday } from "../../ui/useNow";
import { askToRemind } from "./reminders";
import { DistanceField } from "./DistanceField";
import { SportSelect } from "./SportSelect";
import { reminderTexts, scheduleTexts } from "./texts";
import { WeekdaysField } from "./WeekdaysField";
import { saveWorkout } from "./workouts";

export function WorkoutSheet({ route: { params } }: ScreenProps<"Workout">) {
  const t = useTexts(scheduleTexts);
  const session = useSession();
  const today = useToday();
  const [id] = useState(() => params.id ?? session.device.newId());
  const { onDelete } = useEntryEditor("workout", params.id);
  const form = useForm({ resolver: zodResolver(workout), defaultValues: params.body });
  const { control } = form;

  async function save(planned: Workout): Promise<void> {
    if (planned.reminderMin !== null) await askToRemind(session);
    // A repeating reminder cannot wait for a later week, so a weekly workout starts by today.
    const startsToday = planned.weekdays.length > 0 && planned.day > today;
    await saveWorkout(session, id, startsToday ? { ...planned, day: today } : planned);
  }

  return (
    <FormSheet
      title={t(params.id ? "editWorkout" : "addWorkout")}
      form={form}
      onSave={save}
      onDelete={onDelete}
    >
      <Card isFlush>
        <SportSelect {...useField(control, "sport")} />
      </Card>
      <WhenFields control={control} />
      <FormText control={control} name="title" label={t("name")} />
      <DistanceField control={control} name="distanceM" />
    </FormSheet>
  );
}

function WhenFields({ control }: { control: Control<Workout> }) {
  const t = useTexts(scheduleTexts);
  const reminderText = useTexts(reminderTexts);
  const dayLabel = useTexts(dayTexts)("day");
  const day = useField(control, "day");
  const weekdays = useField(control, "weekdays");
  const isWeekly = weekdays.value.length > 0;
  const reminderOptions = [
    { value: null, label: reminderText("none") },
    { value: 0, label: reminderText("atStart") },
    ...[10, 30].map((count) => ({ value: count, label: reminderText("minutesBefore", { count }) })),
    ...[1, 2, 12].map((count) => ({
      value: count * 60,
      label: reminderText("hoursBefore", { count }),
    })),
  ];
  return (
    <>
      <Segmented
        options={[
          { value: false, label: t("once") },
          { value: true, label: t("weekly") },
        ]}
        value={isWeekly}
        onChange={(repeats) =>
          repeats !== isWeekly && weekdays.onChange(repeats ? [weekdayOf(day.value)] : [])
        }
      />
      {isWeekly && <WeekdaysField label={t("weekdays")} {...weekdays} />}
      <Card isFlush>
        {!isWeekly && <DayField label={dayLabel} {...day} />}
        <TimeField label={t("time")} {...useField(control, "minuteOfDay")} />
        <Select
          label={reminderText("reminder")}
          icon={Bell}
          options={reminderOptions}
          {...useField(control, "reminderMin")}
        />
      </Card>
    </>
  );
}
