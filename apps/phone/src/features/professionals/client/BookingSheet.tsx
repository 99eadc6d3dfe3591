import type { Slot } from "@stomp/contract/professionals/schemas";
import { firstOfMonth } from "@stomp/rules/calendar";
import { dayInZone, type Day } from "@stomp/rules/time";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useApi } from "../../../data/hooks";
import { useFormat, useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { useConfirm } from "../../../ui/feedback";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { useToday } from "../../../ui/useNow";
import { useSend } from "../hooks";
import { SlotCalendar, timeSpanText } from "../SlotCalendar";
import { agendaTexts } from "../texts/agenda";

export function BookingSheet({ route, navigation }: ScreenProps<"BookAppointment">) {
  const { linkId, insteadOfId } = route.params;
  const t = useTexts(agendaTexts);
  const format = useFormat();
  const confirm = useConfirm();
  const send = useSend();
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(today));
  const [pickedDay, setPickedDay] = useState<Day>();
  const open = useQuery(
    useApi().professionals.client.listOpenSlots.queryOptions({ input: { linkId, month } }),
  );
  const [soonest] = open.data?.slots ?? [];
  const firstDay = month === firstOfMonth(today) ? today : month;
  const book = useMutation({
    mutationFn: (id: string) => send((api) => api.client.book({ linkId, id, insteadOfId })),
    onSuccess: navigation.goBack,
  });

  function showMonth(day: Day): void {
    setMonth(firstOfMonth(day));
    setPickedDay(undefined);
  }

  async function askToBook({ id, startAtMs }: Slot): Promise<void> {
    if (
      await confirm({
        title: t("bookTitle", { when: format.dateTime(startAtMs) }),
        confirmLabel: t("book"),
      })
    )
      book.mutate(id);
  }

  return (
    <Screen title={t("pickTime")}>
      <SlotCalendar
        day={pickedDay ?? (soonest ? dayInZone(soonest.startAtMs, format.timeZone) : firstDay)}
        onMonthChange={showMonth}
        onSelect={setPickedDay}
        query={open}
        emptyText={t(soonest ? "tryMarkedDay" : "tryLaterMonth")}
        renderSlot={(slot) => (
          <ListRow
            key={slot.id}
            title={timeSpanText(format, slot)}
            detail={slot.place}
            onPress={() => askToBook(slot)}
          />
        )}
      />
    </Screen>
  );
}
