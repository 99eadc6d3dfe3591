import type { SocialEvent } from "@stomp/contract/social/events";
import { useInfiniteQuery } from "@tanstack/react-query";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { EventHeading } from "./EventHeading";
import { eventTexts } from "./texts";

/** All that the athlete may attend, or one group's. */
export function EventList({ groupId, header }: { groupId?: string; header?: ReactNode }) {
  const t = useTexts(eventTexts);
  const navigation = useAppNavigation();
  const events = useInfiniteQuery(
    useApi().social.events.list.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ groupId, cursor }),
    }),
  );
  return (
    <PagedList
      look="cards"
      query={events}
      header={
        <>
          {header}
          <Row justify="space-between">
            <Text variant="heading">{t("comingUp")}</Text>
            <Pill
              isStrong
              icon={Plus}
              label={t("newEvent")}
              onPress={() => navigation.navigate("EditEvent", { groupId })}
            />
          </Row>
        </>
      }
      keyOf={({ id }) => id}
      renderItem={(event) => <EventCard event={event} />}
      empty={{ icon: CalendarDays, title: t("emptyTitle"), body: t("emptyBody") }}
    />
  );
}

function EventCard({ event }: { event: SocialEvent }) {
  const t = useTexts(eventTexts);
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate("Event", { id: event.id })}>
      <EventHeading event={event} />
      <Row gap={8} justify="space-between" wraps>
        <Row gap={8} style={{ flexShrink: 1 }}>
          <Icon icon={MapPin} colour="muted" size={16} />
          <Text variant="caption">
            {[event.placeName, event.groupName].filter(Boolean).join(" · ")}
          </Text>
        </Row>
        <Pill isSmall icon={Users} label={t("going", { count: event.attendeeCount })} />
      </Row>
    </Card>
  );
}
