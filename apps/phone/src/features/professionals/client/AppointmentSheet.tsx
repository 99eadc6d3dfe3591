import type { RecordBody } from "@stomp/contract/records";
import { dayInZone } from "@stomp/rules/time";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import MapPin from "lucide-react-native/icons/map-pin";
import { useRecord } from "../../../data/hooks";
import { useFormat, useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { useDayName } from "../../../ui/DayPager";
import { useConfirm } from "../../../ui/feedback";
import { Icon } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";
import { Screen } from "../../../ui/Screen";
import { EmptyState, Loaded } from "../../../ui/states";
import { Text } from "../../../ui/Text";
import { useNowMs } from "../../../ui/useNow";
import { useSendButton } from "../hooks";
import { timeSpanText } from "../SlotCalendar";
import { agendaTexts } from "../texts/agenda";

export function AppointmentSheet({ route }: ScreenProps<"Appointment">) {
  const { id } = route.params;
  const t = useTexts(agendaTexts);
  const nowMs = useNowMs();
  const record = useRecord("appointment", id);
  const appointment = record.data?.body;
  return (
    <Screen
      overline={appointment?.professionalName}
      title={t("appointment")}
      footer={
        appointment &&
        appointment.startAtMs > nowMs && <ChangeButtons id={id} linkId={appointment.linkId} />
      }
    >
      <Loaded query={record}>
        {() =>
          appointment ? (
            <TimeAndPlace {...appointment} />
          ) : (
            <EmptyState icon={CalendarClock} title={t("wasCancelled")} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function TimeAndPlace(appointment: RecordBody<"appointment">) {
  const t = useTexts(agendaTexts);
  const format = useFormat();
  return (
    <>
      <Card>
        <Column gap={0}>
          <Text variant="heading">
            {useDayName()(dayInZone(appointment.startAtMs, format.timeZone), "long")}
          </Text>
          <Text variant="numberLarge">{timeSpanText(format, appointment)}</Text>
          <Text variant="caption">{t("ownZone")}</Text>
        </Column>
      </Card>
      {appointment.place ? (
        <Card>
          <Row>
            <Icon icon={MapPin} colour="muted" />
            <Text selectable>{appointment.place}</Text>
          </Row>
        </Card>
      ) : null}
    </>
  );
}

function ChangeButtons({ id, linkId }: { id: string; linkId: string }) {
  const t = useTexts(agendaTexts);
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  const cancel = useSendButton(
    (api) => api.client.cancelAppointment({ linkId, id }),
    navigation.goBack,
  );

  async function askToCancel(): Promise<void> {
    const question = {
      title: t("cancelTitle"),
      confirmLabel: t("cancel"),
      cancelLabel: t("keep"),
      isDestructive: true,
    };
    if (await confirm(question)) cancel.onPress();
  }

  return (
    <>
      <Button variant="danger" label={t("cancel")} isBusy={cancel.isBusy} onPress={askToCancel} />
      <Button
        label={t("move")}
        onPress={() => navigation.replace("BookAppointment", { linkId, insteadOfId: id })}
      />
    </>
  );
}
