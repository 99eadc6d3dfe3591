import { zodResolver } from "@hookform/resolvers/zod";
import { moodEntry } from "@stomp/contract/health/schemas";
import { monthOf } from "@stomp/rules/calendar";
import type { Day } from "@stomp/rules/time";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useRecords, useSession } from "../../data/hooks";
import { findRecord } from "../../data/records";
import { useEntryEditor } from "../../data/useEntryEditor";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useDayName } from "../../ui/DayPager";
import { FormText } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { List } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { MonthCalendar, type DayMark } from "../../ui/MonthCalendar";
import { Screen } from "../../ui/Screen";
import { SyncBadge } from "../../ui/states";
import { useToday } from "../../ui/useNow";
import { moodTexts } from "./journalTexts";
import { MOOD_LOOKS, MoodPicker } from "./MoodCard";

const MIDDLE_MOOD = 3;

export function EmotionsScreen({ navigation }: ScreenProps<"Emotions">) {
  const t = useTexts(moodTexts);
  const dayName = useDayName();
  const { db } = useSession();
  const today = useToday();
  const [month, setMonth] = useState(today);
  const entries = useRecords("mood", { days: monthOf(month) });

  async function open(day: Day): Promise<void> {
    const entry = await findRecord(db, "mood", day);
    navigation.navigate("Mood", entry ?? { body: { day, mood: MIDDLE_MOOD, note: "" } });
  }

  function markOf(day: Day): DayMark | undefined {
    const mood = entries.data?.find((entry) => entry.day === day)?.body.mood;
    return mood && { ...MOOD_LOOKS[mood], label: t(`mood${mood}`) };
  }

  return (
    <Screen
      title={t("emotions")}
      layout="fixed"
      footer={<Button label={t("logToday")} onPress={() => open(today)} />}
    >
      <List
        query={entries}
        header={
          <MonthCalendar
            month={month}
            max={today}
            markOf={markOf}
            onMonthChange={setMonth}
            onSelect={open}
          />
        }
        keyOf={({ id }) => id}
        renderItem={({ body: { day, mood, note }, syncState }) => (
          <ListRow
            title={t(`mood${mood}`)}
            detail={note}
            icon={MOOD_LOOKS[mood].icon}
            iconColour={MOOD_LOOKS[mood].colour}
            value={dayName(day)}
            trailing={<SyncBadge state={syncState} />}
            onPress={() => open(day)}
          />
        )}
        empty={{ icon: MOOD_LOOKS[MIDDLE_MOOD].icon, title: t("empty") }}
      />
    </Screen>
  );
}

export function MoodSheet({ route: { params } }: ScreenProps<"Mood">) {
  const t = useTexts(moodTexts);
  const { day } = params.body;
  const form = useForm({ resolver: zodResolver(moodEntry), defaultValues: params.body });
  return (
    <FormSheet
      title={t("question")}
      overline={useFormat().day(day, "long")}
      form={form}
      {...useEntryEditor("mood", params.id, day)}
    >
      <Card style={{ paddingHorizontal: 0 }}>
        <MoodPicker {...useField(form.control, "mood")} />
      </Card>
      <FormText control={form.control} name="note" label={t("note")} multiline />
    </FormSheet>
  );
}
