import { zodResolver } from "@hookform/resolvers/zod";
import { activityDetails } from "@stomp/contract/activities/schemas";
import {
  MANUAL_RANGE_S,
  manualActivity,
  WORKOUT_RANGE_M,
  type ManualActivity,
} from "@stomp/contract/schedule/schemas";
import { trackOfTotals } from "@stomp/rules/activities/summary";
import { HOUR_MS, SECOND_MS } from "@stomp/rules/time";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useSession } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { DateTimeField } from "../../ui/dateFields";
import { FormNumber, FormText } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { Text } from "../../ui/Text";
import { useToast } from "../../ui/Toast";
import { useToday } from "../../ui/useNow";
import { saveActivity } from "../activities/localActivities";
import { SportSelect } from "./SportSelect";
import { scheduleTexts } from "./texts";

export function LogActivitySheet({ route }: ScreenProps<"LogActivity">) {
  const t = useTexts(scheduleTexts);
  const format = useFormat();
  const session = useSession();
  const showToast = useToast();
  const { clock, newId } = session.device;
  const [id] = useState(() => newId());

  const hasEnded = ({ startAtMs, durationS }: ManualActivity) =>
    startAtMs + durationS * SECOND_MS <= clock.nowMs();
  const form = useForm<ManualActivity>({
    resolver: zodResolver(manualActivity.refine(hasEnded, { path: ["startAtMs"] })),
    defaultValues: {
      sport: "strength",
      title: "",
      distanceM: null,
      startAtMs: Math.floor(clock.nowMs() - HOUR_MS),
      ...route.params,
    },
  });
  const { control } = form;

  async function save({ sport, title, distanceM, ...time }: ManualActivity): Promise<void> {
    await saveActivity(session, {
      id,
      source: "manual",
      timeZone: format.timeZone,
      details: activityDetails.parse({ sport, title: title || null }),
      track: trackOfTotals({ ...time, distanceM: distanceM ?? 0 }),
    });
    showToast(t("logged"));
  }

  return (
    <FormSheet title={t("logActivity")} form={form} onSave={save}>
      <Card isFlush>
        <SportSelect {...useField(control, "sport")} />
        <DateTimeField
          label={t("started")}
          max={useToday()}
          error={form.formState.errors.startAtMs && t("notEnded")}
          {...useField(control, "startAtMs")}
        />
      </Card>
      <FormNumber
        control={control}
        name="durationS"
        label={t("duration")}
        unit="min"
        scale={60}
        range={MANUAL_RANGE_S}
        isWhole
      />
      <FormNumber
        control={control}
        name="distanceM"
        label={t("distance")}
        unit={format.distanceUnit}
        scale={format.distanceUnitM}
        range={WORKOUT_RANGE_M}
        isWhole
      />
      <FormText control={control} name="title" label={t("name")} />
      <Text variant="caption">{t("manualRule")}</Text>
    </FormSheet>
  );
}
