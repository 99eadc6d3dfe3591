import { zodResolver } from "@hookform/resolvers/zod";
import { BODY_RANGES, bodyData } from "@stomp/contract/activities/schemas";
import { WEIGHT_RANGE_KG, weightGoal } from "@stomp/contract/health/schemas";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import type { BodyData } from "@stomp/rules/activities/body";
import { earliestGoalDay, goalProblem, lowestHealthyKg } from "@stomp/rules/health/weightGoal";
import { addDays, type Day } from "@stomp/rules/time";
import { useForm, useWatch, type Control } from "react-hook-form";
import type * as z from "zod";
import { useSession } from "../../data/hooks";
import { saveRecords } from "../../data/records";
import { useEntryEditor } from "../../data/useEntryEditor";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import type { HealthRoutes } from "../../navigation/routes/health";
import { Banner } from "../../ui/Banner";
import { Card } from "../../ui/Card";
import { DayField } from "../../ui/dateFields";
import { FormNumber } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { Loaded } from "../../ui/states";
import { useToday } from "../../ui/useNow";
import { useBody } from "../activities/body/bodyData";
import { weightTexts } from "./weightTexts";

const SUGGESTED_DAYS = 12 * 7;
const CENTIMETRES = { unit: "cm", scale: 1 };
const INCHES = { unit: "in", scale: 2.54 };

const formSchema = weightGoal.extend({ heightCm: bodyData.shape.heightCm.unwrap() });
type GoalValues = z.infer<typeof formSchema>;

export function WeightGoalSheet({ route }: ScreenProps<"WeightGoal">) {
  return <Loaded query={useBody()}>{(body) => <GoalForm {...route.params} body={body} />}</Loaded>;
}

function GoalForm({ currentKg, goal, body }: HealthRoutes["WeightGoal"] & { body: BodyData }) {
  const t = useTexts(weightTexts);
  const format = useFormat();
  const session = useSession();
  const today = useToday();
  const { onDelete } = useEntryEditor("weightGoal", goal ? SOLE_ID : undefined);
  const isSafe = (values: GoalValues) => goalProblem(values, values.heightCm, today) === null;
  const form = useForm<GoalValues>({
    resolver: zodResolver(formSchema.refine(isSafe, { path: ["targetDay"] })),
    defaultValues: {
      targetDay: addDays(today, SUGGESTED_DAYS),
      ...goal,
      startKg: currentKg,
      heightCm: body.heightCm ?? undefined,
    },
  });
  const { control } = form;
  const targetDay = useField(control, "targetDay");

  const save = ({ heightCm, ...newGoal }: GoalValues) =>
    saveRecords(session, [
      { kind: "weightGoal", id: SOLE_ID, body: newGoal },
      { kind: "bodyData", id: SOLE_ID, body: { ...body, heightCm } },
    ]);

  return (
    <FormSheet
      title={t("goal")}
      overline={t("now", { weight: format.weight(currentKg) })}
      form={form}
      onSave={save}
      onDelete={onDelete}
    >
      <FormNumber
        control={control}
        name="targetKg"
        label={t("target")}
        unit={format.weightUnit}
        scale={format.weightUnitKg}
        range={WEIGHT_RANGE_KG}
        isLeading
      />
      <FormNumber
        control={control}
        name="heightCm"
        label={t("height")}
        hint={t("heightHint")}
        range={BODY_RANGES.heightCm}
        {...(format.distanceUnit === "km" ? CENTIMETRES : INCHES)}
      />
      <Card isFlush>
        <DayField label={t("targetDay")} min={today} {...targetDay} />
      </Card>
      <LimitBanner control={control} onPickDay={targetDay.onChange} />
    </FormSheet>
  );
}

function LimitBanner({
  control,
  onPickDay,
}: {
  control: Control<GoalValues>;
  onPickDay(day: Day): void;
}) {
  const t = useTexts(weightTexts);
  const format = useFormat();
  const today = useToday();
  const goal = formSchema.safeParse(useWatch({ control })).data;
  const problem = goal && goalProblem(goal, goal.heightCm, today);
  if (!goal || !problem) return null;

  if (problem === "underweight") {
    // Rounded up to what is shown, so that typing the shown weight is accepted.
    const shownStepKg = format.weightUnitKg / 10;
    const lowestKg = Math.ceil(lowestHealthyKg(goal.heightCm) / shownStepKg) * shownStepKg;
    return <Banner tone="danger" title={t("underweight", { weight: format.weight(lowestKg) })} />;
  }
  const earliest = earliestGoalDay(goal, today);

  return (
    <Banner
      tone="warning"
      title={t("tooFast")}
      body={t("earliest", { day: format.day(earliest, "withYear") })}
      action={{ label: t("useEarliest"), onPress: () => onPickDay(earliest) }}
    />
  );
}
