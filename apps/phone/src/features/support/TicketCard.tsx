import type { TicketState, TicketSummary } from "@stomp/contract/support/schemas";
import Bug from "lucide-react-native/icons/bug";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Reply from "lucide-react-native/icons/reply";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { IconDisc } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { supportTexts } from "./texts";

const KIND_ICONS = {
  help: { icon: LifeBuoy, colour: "blue" },
  bug: { icon: Bug, colour: "orange" },
} as const;
const STATE_ICONS = { open: Clock, answered: Reply, closed: Check };

type TicketCardProps = { ticket: TicketSummary; title: string; onPress(): void };

export function TicketCard({ ticket, title, onPress }: TicketCardProps) {
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <Row>
        <IconDisc {...KIND_ICONS[ticket.kind]} />
        <Column gap={0} fills>
          <Row gap={4} justify="space-between" wraps>
            <Text variant="strong">{title}</Text>
            <TicketStatePill state={ticket.state} />
          </Row>
          <Text variant="caption">{format.dateTime(ticket.updatedAtMs)}</Text>
        </Column>
      </Row>
      <Text numberOfLines={2}>{ticket.text}</Text>
    </Card>
  );
}

export function TicketStatePill({ state }: { state: TicketState }) {
  const t = useTexts(supportTexts);
  return (
    <Pill isSmall isStrong={state === "answered"} icon={STATE_ICONS[state]} label={t(state)} />
  );
}
