import type { RecordBody } from "@stomp/contract/records";
import { dayInZone } from "@stomp/rules/time";
import MapPin from "lucide-react-native/icons/map-pin";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { useDayName } from "../../../ui/DayPager";
import { Icon } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";
import { Text } from "../../../ui/Text";
import { timeSpanText } from "../SlotCalendar";
import { agendaTexts } from "../texts/agenda";

type AppointmentCardProps = { appointment: RecordBody<"appointment">; onPress?(): void };

export function AppointmentCard({ appointment, onPress }: AppointmentCardProps) {
  const { professionalName, startAtMs, place } = appointment;
  const t = useTexts(agendaTexts);
  const format = useFormat();
  const dayName = useDayName();
  return (
    <Card onPress={onPress}>
      <Column gap={0}>
        <Text variant="strong" colour="accent">
          {dayName(dayInZone(startAtMs, format.timeZone), "long")}
        </Text>
        <Text variant="numberLarge">{timeSpanText(format, appointment)}</Text>
        <Text variant="caption">{t("appointmentWith", { name: professionalName })}</Text>
      </Column>
      {place ? (
        <Row gap={8}>
          <Icon icon={MapPin} colour="muted" />
          <Column fills>
            <Text selectable={!onPress} numberOfLines={onPress ? 1 : undefined}>
              {place}
            </Text>
          </Column>
        </Row>
      ) : null}
    </Card>
  );
}
