import type { SocialEvent } from "@stomp/contract/social/events";
import { eventReminderPreference } from "@stomp/contract/social/preferences";
import { boundsAround, type Position } from "@stomp/rules/geo";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import Bell from "lucide-react-native/icons/bell";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Eye from "lucide-react-native/icons/eye";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Users from "lucide-react-native/icons/users";
import { useMemo } from "react";
import { useApi, usePreference } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { HeroMap } from "../../ui/map/HeroMap";
import { Screen } from "../../ui/Screen";
import { Select } from "../../ui/Select";
import { Loaded, shownData } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { AlertPermissionBanner } from "../notifications/AlertPermissionBanner";
import { AthleteRow } from "../social/AthleteRow";
import { FacesRow } from "../social/FacesRow";
import { useConfirmedChange, useSocialChange } from "../social/hooks";
import { MenuButton } from "../social/Menu";
import { useSafetyItems } from "../social/SafetyMenu";
import { EventHeading } from "./EventHeading";
import { eventTexts } from "./texts";

const MAP_RADIUS_M = 400;

export function EventScreen({ route }: ScreenProps<"Event">) {
  const t = useTexts(eventTexts);
  const query = useQuery(useApi().social.events.get.queryOptions({ input: route.params }));
  const event = shownData(query);
  return (
    <Screen
      title={t("event")}
      hero={event?.position && <PlaceMap position={event.position} label={event.placeName} />}
      actions={event && <EventMenu event={event} />}
      footer={event && !event.isMine && !event.isOver && <AttendanceButton event={event} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(event) => <EventDetails event={event} />}</Loaded>
    </Screen>
  );
}

function PlaceMap({ position, label }: { position: Position; label: string }) {
  const colour = useTheme().colours.accent;
  const focus = useMemo(() => boundsAround(position, MAP_RADIUS_M), [position]);
  return <HeroMap focus={focus} pins={[{ key: "place", position, colour, label }]} />;
}

function EventDetails({ event }: { event: SocialEvent }) {
  const t = useTexts(eventTexts);
  const navigation = useAppNavigation();
  const { id, description, groupId } = event;
  const isAwaited = event.isAttending && !event.isOver;
  return (
    <>
      <EventHeading event={event} isLarge />
      {description ? <Text selectable>{description}</Text> : null}
      <Card isFlush>
        <ListRow icon={MapPin} title={event.placeName} />
        {isAwaited && <ReminderRow />}
        {isAwaited && <Slot name="eventActions" eventId={id} />}
      </Card>
      <Card isFlush>
        <FacesRow
          title={t("going", { count: event.attendeeCount })}
          athletes={useAttendees(id).data}
          onPress={() => navigation.navigate("EventAttendees", { id })}
        />
        <AthleteRow athlete={event.host} detail={t("host")} />
        <ListRow
          icon={Eye}
          title={t("audience")}
          value={event.groupName ?? t(event.audience)}
          onPress={groupId ? () => navigation.navigate("Group", { id: groupId }) : undefined}
        />
      </Card>
      {isAwaited && <AlertPermissionBanner />}
    </>
  );
}

function ReminderRow() {
  const t = useTexts(eventTexts);
  const [minutes, setMinutes] = usePreference(eventReminderPreference);
  const options = [
    { value: null, label: t("noReminder") },
    { value: 15, label: t("quarterBefore") },
    { value: 60, label: t("hourBefore") },
    { value: 24 * 60, label: t("dayBefore") },
  ];
  return (
    <Select
      icon={Bell}
      label={t("reminders")}
      options={options}
      value={minutes}
      onChange={setMinutes}
    />
  );
}

function AttendanceButton({ event: { id, isAttending } }: { event: SocialEvent }) {
  const t = useTexts(eventTexts);
  const answer = useSocialChange(({ events }) =>
    isAttending ? events.leave({ id }) : events.attend({ id }),
  );
  return (
    <Button
      variant={isAttending ? "secondary" : "primary"}
      label={t(isAttending ? "leave" : "attend")}
      isBusy={answer.isPending}
      onPress={answer.mutate}
    />
  );
}

function EventMenu({ event }: { event: SocialEvent }) {
  const t = useTexts(eventTexts);
  const navigation = useAppNavigation();
  const { id } = event;
  const safetyItems = useSafetyItems({
    target: { kind: "event", id },
    author: event.host,
    onBlocked: navigation.goBack,
  });
  const cancel = useConfirmedChange(
    { title: t("cancelQuestion"), message: t("cancelMeaning"), confirmLabel: t("cancel") },
    ({ events }) => events.cancel({ id }),
    navigation.goBack,
  );
  const hostItems = [
    {
      title: t("editEvent"),
      icon: Pencil,
      onPress: () => navigation.navigate("EditEvent", { event }),
    },
    { title: t("cancel"), icon: CalendarX, isDestructive: true, onPress: cancel },
  ];
  return <MenuButton title={t("options")} items={event.isMine ? hostItems : safetyItems} />;
}

export function AttendeesScreen({ route }: ScreenProps<"EventAttendees">) {
  const t = useTexts(eventTexts);
  const attendees = useAttendees(route.params.id);
  return (
    <Screen title={t("attendees")} layout="fixed">
      <PagedList
        query={attendees}
        keyOf={({ id }) => id}
        renderItem={(athlete) => <AthleteRow athlete={athlete} />}
        empty={{ icon: Users, title: t("nobodyGoing") }}
      />
    </Screen>
  );
}

function useAttendees(id: string) {
  return useInfiniteQuery(
    useApi().social.events.listAttendees.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ id, cursor }),
    }),
  );
}
