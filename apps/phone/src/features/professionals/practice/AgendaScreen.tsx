import type { Slot } from "@stomp/contract/professionals/schemas";
import { firstOfMonth } from "@stomp/rules/calendar";
import { dayInZone } from "@stomp/rules/time";
import { useQuery } from "@tanstack/react-query";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useState, type ReactElement } from "react";
import { useApi } from "../../../data/hooks";
import { useFormat, useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Avatar } from "../../../ui/Avatar";
import { Button } from "../../../ui/Button";
import { IconDisc } from "../../../ui/Icon";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { useNowMs } from "../../../ui/useNow";
import { useRefreshOnNotice } from "../hooks";
import { SlotCalendar, timeSpanText } from "../SlotCalendar";
import { agendaTexts } from "../texts/agenda";
import { useClients } from "./useClients";

export function AgendaScreen({ route, navigation }: ScreenProps<"Agenda">) {
  const t = useTexts(agendaTexts);
  const format = useFormat();
  const nowMs = useNowMs();
  const [day, setDay] = useState(dayInZone(route.params?.atMs ?? nowMs, format.timeZone));
  const slots = useQuery(
    useApi().professionals.pro.listSlots.queryOptions({ input: { month: firstOfMonth(day) } }),
  );
  const clients = useClients().data?.clients;
  useRefreshOnNotice();

  function renderSlot(slot: Slot): ReactElement {
    const athlete = clients?.find(({ linkId }) => linkId === slot.linkId)?.athlete;
    const holder = athlete?.name ?? t(slot.linkId ? "appointment" : "open");
    return (
      <ListRow
        key={slot.id}
        leading={
          athlete ? <Avatar athlete={athlete} /> : <IconDisc icon={CalendarClock} colour="muted" />
        }
        title={timeSpanText(format, slot)}
        detail={[holder, slot.place].filter(Boolean).join(" · ")}
        onPress={() => navigation.navigate("AgendaSlot", { slot })}
      />
    );
  }

  return (
    <Screen
      title={t("agenda")}
      onRefresh={slots.refetch}
      footer={
        <Button
          icon={CalendarPlus}
          label={t("addSlots")}
          onPress={() => navigation.navigate("AgendaSlot", { day })}
        />
      }
    >
      <SlotCalendar
        day={day}
        onSelect={setDay}
        onMonthChange={setDay}
        query={slots}
        emptyText={t("addSlotsHint")}
        renderSlot={renderSlot}
      />
    </Screen>
  );
}
