import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useRecord } from "../../../data/hooks";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { useConfirm } from "../../../ui/feedback";
import { Screen } from "../../../ui/Screen";
import { EmptyState, Loaded } from "../../../ui/states";
import { Text } from "../../../ui/Text";
import { useNowMs } from "../../../ui/useNow";
import { useSendButton } from "../hooks";
import { agendaTexts } from "../texts/agenda";
import { AppointmentCard } from "./AppointmentCard";
import { JoinCallCard } from "../JoinCallCard";

export function AppointmentSheet({ route }: ScreenProps<"Appointment">) {
  const { id } = route.params;
  const t = useTexts(agendaTexts);
  const nowMs = useNowMs();
  const record = useRecord("appointment", id);
  const appointment = record.data?.body;
  return (
    <Screen
      title={t("appointment")}
      footer={
        appointment &&
        appointment.startAtMs > nowMs && <ChangeButtons id={id} linkId={appointment.linkId} />
      }
    >
      <Loaded query={record}>
        {() =>
          appointment ? (
            <>
              <AppointmentCard appointment={appointment} />
              <JoinCallCard place={appointment.place} />
              <Text variant="caption">{t("ownZone")}</Text>
            </>
          ) : (
            <EmptyState icon={CalendarClock} title={t("wasCancelled")} />
          )
        }
      </Loaded>
    </Screen>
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
