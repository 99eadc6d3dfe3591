import { zodResolver } from "@hookform/resolvers/zod";
import { cycleDay, SYMPTOMS } from "@stomp/contract/health/schemas";
import { isInRange, lastDays, monthOf } from "@stomp/rules/calendar";
import {
  CYCLE_HISTORY_DAYS,
  estimateCycle,
  FLOWS,
  isPeriodFlow,
  type CycleEstimate,
} from "@stomp/rules/health/cycle";
import { daysBetween, type Day } from "@stomp/rules/time";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Droplet from "lucide-react-native/icons/droplet";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useRecords, useSession } from "../../data/hooks";
import { findRecord } from "../../data/records";
import { useEntryEditor } from "../../data/useEntryEditor";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { FormSheet, useField } from "../../ui/FormSheet";
import { ListRow } from "../../ui/ListRow";
import { MonthCalendar, type DayMark } from "../../ui/MonthCalendar";
import { MultiChoice } from "../../ui/MultiChoice";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { Text } from "../../ui/Text";
import { Field } from "../../ui/TextField";
import { useToday } from "../../ui/useNow";
import { cycleTexts } from "./journalTexts";

function useCycleEstimate(): CycleEstimate | null {
  const entries =
    useRecords("cycleDay", { days: lastDays(CYCLE_HISTORY_DAYS, useToday()) }).data ?? [];
  return estimateCycle(entries.map(({ body }) => body));
}

export function CycleScreen({ navigation }: ScreenProps<"Cycle">) {
  const t = useTexts(cycleTexts);
  const { db } = useSession();
  const today = useToday();
  const [month, setMonth] = useState(today);
  const entries = useRecords("cycleDay", { days: monthOf(month) }).data ?? [];
  const estimate = useCycleEstimate();

  async function open(day: Day): Promise<void> {
    if (day > today) return;
    const entry = await findRecord(db, "cycleDay", day);
    navigation.navigate("CycleDay", entry ?? { body: { day, flow: "medium", symptoms: [] } });
  }

  function markOf(day: Day): DayMark | undefined {
    const entry = entries.find((each) => each.day === day)?.body;
    if (entry) {
      const label = [entry.flow, ...entry.symptoms].map((name) => t(name)).join(", ");
      return isPeriodFlow(entry.flow)
        ? { label, colour: "pink", icon: Droplet }
        : { label, colour: "violet" };
    }
    const isExpected = estimate && day >= today && isInRange(day, estimate.nextPeriod);
    return isExpected ? { label: t("estimatedPeriod"), colour: "pink", isHollow: true } : undefined;
  }

  return (
    <Screen
      title={t("cycle")}
      footer={<Button label={t("logToday")} onPress={() => open(today)} />}
    >
      {estimate ? (
        <EstimateCard estimate={estimate} />
      ) : (
        <Card isFlush>
          <ListRow
            icon={CalendarHeart}
            iconColour="pink"
            title={t("noPeriod")}
            detail={t("noPeriodBody")}
          />
        </Card>
      )}
      <MonthCalendar month={month} markOf={markOf} onMonthChange={setMonth} onSelect={open} />
      <Text variant="caption">{t("disclaimer")}</Text>
    </Screen>
  );
}

function EstimateCard({
  estimate: { nextPeriod, lastStart, cycleDays, cycleCount },
}: {
  estimate: CycleEstimate;
}) {
  const t = useTexts(cycleTexts);
  const today = useToday();
  return (
    <Card style={{ gap: 0 }}>
      <Text variant="caption">{t(nextPeriod.from < today ? "wasEstimated" : "nextEstimated")}</Text>
      <Text variant="numberLarge">{useFormat().day(nextPeriod.from, "short")}</Text>
      <Text variant="strong">{t("dayOfCycle", { day: daysBetween(lastStart, today) + 1 })}</Text>
      <Text variant="caption">
        {t(cycleCount > 0 ? "ownCycle" : "typicalCycle", { days: cycleDays })}
      </Text>
    </Card>
  );
}

export function CycleRow() {
  const t = useTexts(cycleTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const nextDay = useCycleEstimate()?.nextPeriod.from;
  return (
    <ListRow
      icon={CalendarHeart}
      title={t("cycle")}
      detail={nextDay && `${t("estimatedPeriod")}: ${format.day(nextDay, "short")}`}
      onPress={() => navigation.navigate("Cycle")}
    />
  );
}

export function CycleDaySheet({ route: { params } }: ScreenProps<"CycleDay">) {
  const t = useTexts(cycleTexts);
  const { day } = params.body;
  const form = useForm({ resolver: zodResolver(cycleDay), defaultValues: params.body });
  return (
    <FormSheet
      title={t("cycle")}
      overline={useFormat().day(day, "long")}
      form={form}
      {...useEntryEditor("cycleDay", params.id, day)}
    >
      <Field label={t("flow")}>
        <Segmented
          options={FLOWS.map((value) => ({ value, label: t(value) }))}
          {...useField(form.control, "flow")}
        />
      </Field>
      <MultiChoice
        label={t("symptoms")}
        options={SYMPTOMS.map((value) => ({ value, label: t(value) }))}
        {...useField(form.control, "symptoms")}
      />
    </FormSheet>
  );
}
