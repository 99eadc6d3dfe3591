import {
  waterRemindersPreference,
  weighInReminderPreference,
} from "@stomp/contract/schedule/preferences";
import type { Preference } from "@stomp/contract/sync/preference";
import { useMutation } from "@tanstack/react-query";
import Droplet from "lucide-react-native/icons/droplet";
import Repeat from "lucide-react-native/icons/repeat";
import Scale from "lucide-react-native/icons/scale";
import { usePreference, useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { TimeField } from "../../ui/dateFields";
import { SwitchRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Select } from "../../ui/Select";
import { Text } from "../../ui/Text";
import { AlertPermissionBanner } from "../notifications/AlertPermissionBanner";
import { askToRemind } from "./reminders";
import { reminderTexts, scheduleTexts } from "./texts";
import { useWeekdayOptions } from "./useAgenda";

const WATER_INTERVALS_H = [1, 2, 3, 4];

export function RemindersScreen() {
  const t = useTexts(reminderTexts);
  return (
    <Screen title={t("reminders")}>
      <AlertPermissionBanner />
      <WaterReminders />
      <WeighInReminder />
      <Text variant="caption">{t("workoutsHaveOwn")}</Text>
    </Screen>
  );
}

function WaterReminders() {
  const t = useTexts(reminderTexts);
  const [{ isOn, fromMinute, untilMinute, everyHours }, change] =
    useReminderSetting(waterRemindersPreference);
  const intervals = WATER_INTERVALS_H.map((count) => ({
    value: count,
    label: t("everyHours", { count }),
  }));
  return (
    <Card isFlush>
      <SwitchRow
        title={t("water")}
        icon={Droplet}
        isOn={isOn}
        onChange={(isOn) => change({ isOn })}
      />
      {isOn && (
        <>
          <TimeField
            label={t("from")}
            value={fromMinute}
            onChange={(fromMinute) => change({ fromMinute })}
          />
          <TimeField
            label={t("until")}
            value={untilMinute}
            onChange={(untilMinute) => change({ untilMinute })}
          />
          <Select
            label={t("howOften")}
            icon={Repeat}
            options={intervals}
            value={everyHours}
            onChange={(everyHours) => change({ everyHours })}
          />
        </>
      )}
    </Card>
  );
}

function WeighInReminder() {
  const t = useTexts(reminderTexts);
  const timeLabel = useTexts(scheduleTexts)("time");
  const [{ isOn, minuteOfDay, weekday }, change] = useReminderSetting(weighInReminderPreference);
  const days = [{ value: undefined, label: t("everyDay") }, ...useWeekdayOptions()];
  return (
    <Card isFlush>
      <SwitchRow
        title={t("weighIn")}
        icon={Scale}
        isOn={isOn}
        onChange={(isOn) => change({ isOn })}
      />
      {isOn && (
        <>
          <TimeField
            label={timeLabel}
            value={minuteOfDay}
            onChange={(minuteOfDay) => change({ minuteOfDay })}
          />
          <Select
            label={t("howOften")}
            icon={Repeat}
            options={days}
            value={weekday}
            onChange={(weekday) => change({ weekday })}
          />
        </>
      )}
    </Card>
  );
}

/** Switching a reminder on first asks for the permission to show it. */
function useReminderSetting<Setting extends { isOn: boolean }>(
  preference: Preference<Setting>,
): [Setting, (changes: Partial<Setting>) => void] {
  const session = useSession();
  const [setting] = usePreference(preference);
  const { mutate } = useMutation({
    async mutationFn(changes: Partial<Setting>) {
      if (changes.isOn) await askToRemind(session);
      await session.preferences.set(preference, { ...setting, ...changes });
    },
  });
  return [setting, mutate];
}
