import { zodResolver } from "@hookform/resolvers/zod";
import { activityDetails, type Activity } from "@stomp/contract/activities/schemas";
import {
  MANUAL_RANGE_S,
  manualActivity,
  type ManualActivity,
} from "@stomp/contract/schedule/schemas";
import { trackOfTotals } from "@stomp/rules/activities/summary";
import { HOUR_MS, SECOND_MS } from "@stomp/rules/time";
import Timer from "lucide-react-native/icons/timer";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useSession } from "../../data/hooks";
import { stageRecord } from "../../data/records";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { DateTimeField } from "../../ui/dateFields";
import { FormNumber, FormText } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { useToast } from "../../ui/Toast";
import { useToday } from "../../ui/useNow";
import { EffortSelect } from "../activities/EffortSelect";
import type { ActivityDraft } from "../activities/estimate";
import { saveActivity } from "../activities/localActivities";
import { DistanceField } from "./DistanceField";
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
      ...route.params?.values,
    },
  });
  const { control } = form;

  async function save(values: ManualActivity): Promise<void> {
    const replacedId = route.params?.replacedId;
    const draft: ActivityDraft = {
      id,
      source: "manual",
      timeZone: format.timeZone,
      details: activityDetails.parse({ ...values, title: values.title || null }),
      track: trackOfTotals({ ...values, distanceM: values.distanceM ?? 0 }),
    };
    await saveActivity(session, draft, async (sql) => {
      if (replacedId)
        await stageRecord(sql, { kind: "activity", id: replacedId, body: null }, clock.nowMs());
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
        <EffortSelect {...useField(control, "effort")} />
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
      <DistanceField control={control} name="distanceM" />
      <FormText control={control} name="title" label={t("name")} />
      <Text variant="caption">{t("manualRule")}</Text>
    </FormSheet>
  );
}

export function EditLoggedActivityRow({ activity }: { activity: Activity }) {
  const t = useTexts(scheduleTexts);
  const navigation = useAppNavigation();
  if (activity.source !== "manual") return null;
  const values = {
    ...activityDetails.parse(activity),
    title: activity.title ?? "",
    distanceM: activity.distanceM || null,
    startAtMs: Date.parse(activity.startAt),
    durationS: activity.movingS,
  };
  return (
    <ListRow
      icon={Timer}
      title={t("editTotals")}
      onPress={() => navigation.replace("LogActivity", { values, replacedId: activity.id })}
    />
  );
}
