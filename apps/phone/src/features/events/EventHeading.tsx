import type { SocialEvent } from "@stomp/contract/social/events";
import { dayInZone, isTimeZone } from "@stomp/rules/time";
import { useFormat, useTexts } from "../../i18n/wording";
import { Column, Row } from "../../ui/layout";
import { FittedText, Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { cityOf } from "../account/timeZones";
import { eventTexts } from "./texts";

/** The title and the start as the clocks show it there, with the viewer's own time where that differs. */
export function EventHeading({ event, isLarge }: { event: SocialEvent; isLarge?: boolean }) {
  const t = useTexts(eventTexts);
  const format = useFormat();
  const backgroundColor = useTheme().colours.line;
  const timeZone = knownZoneOf(event, format.timeZone);
  const day = dayInZone(event.startAtMs, timeZone);
  const [there, here] = [
    format.dateTime(event.startAtMs, timeZone),
    format.dateTime(event.startAtMs),
  ];
  return (
    <Row>
      <Column
        aria-hidden
        gap={0}
        align="center"
        style={{ minWidth: 56, padding: 8, borderRadius: 12, backgroundColor }}
      >
        <Text variant="label">{format.day(day, "monthShort").toUpperCase()}</Text>
        <Text variant="number">{format.number(new Date(day).getUTCDate())}</Text>
      </Column>
      <Column gap={2} fills>
        <EventStatus event={event} />
        <FittedText variant={isLarge ? "title" : "heading"}>{event.title}</FittedText>
        <Text>{there === here ? there : t("timeIn", { time: there, city: cityOf(timeZone) })}</Text>
        {there !== here && <Text variant="caption">{t("yourTime", { time: here })}</Text>}
      </Column>
    </Row>
  );
}

function EventStatus({ event: { isOver, isAttending, isMine } }: { event: SocialEvent }) {
  const t = useTexts(eventTexts);
  if (isOver)
    return (
      <Text variant="label" colour="muted">
        {t("over")}
      </Text>
    );
  if (!isAttending) return null;
  return (
    <Text variant="label" colour="accent">
      {t(isMine ? "youHost" : "youGo")}
    </Text>
  );
}

/** An older phone does not know the newest zones. */
export function knownZoneOf(event: SocialEvent | undefined, ownZone: string): string {
  return event && isTimeZone(event.timeZone) ? event.timeZone : ownZone;
}
