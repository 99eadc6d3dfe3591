import { eventReminderPreference } from "@stomp/contract/social/preferences";
import { isInRange } from "@stomp/rules/calendar";
import { addDays, dayInZone, MINUTE_MS } from "@stomp/rules/time";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { findRecord, listRecords } from "../../data/records";
import type { AgendaItem, AgendaSource } from "../schedule/agenda";

export const eventAgenda: AgendaSource = {
  topics: ["attendedEvent", "preference"],
  async read({ db }, days, { format }) {
    // The preferences in memory may not have caught up with the change that caused this read.
    const stored = await findRecord(db, "preference", eventReminderPreference.name);
    const reminderMinutes = eventReminderPreference.read(stored?.body.value);
    // The records are filed under their day in UTC.
    const records = await listRecords(db, "attendedEvent", {
      days: { from: addDays(days.from, -1), to: addDays(days.to, 1) },
    });
    return records
      .map(({ id, body: { title, startAtMs, placeName } }): AgendaItem => ({
        key: `event:${id}`,
        day: dayInZone(startAtMs, format.timeZone),
        startAtMs,
        remindAtMs: reminderMinutes === null ? null : startAtMs - reminderMinutes * MINUTE_MS,
        title,
        detail: placeName,
        icon: CalendarDays,
        isDone: false,
        open: (navigation) => navigation.navigate("Event", { id }),
      }))
      .filter(({ day }) => isInRange(day, days));
  },
};
