import { zodResolver } from "@hookform/resolvers/zod";
import { eventDraft, type EventDraft } from "@stomp/contract/social/events";
import { addDays } from "@stomp/rules/time";
import { instantOf, wallClockAt } from "@stomp/rules/wallClock";
import Eye from "lucide-react-native/icons/eye";
import Globe from "lucide-react-native/icons/globe";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";
import type * as z from "zod";
import { useDevice } from "../../device/context";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts, useWording } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { DayField, TimeField } from "../../ui/dateFields";
import { FormText } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { SearchSelect } from "../../ui/SearchSelect";
import { Select } from "../../ui/Select";
import { useToday } from "../../ui/useNow";
import { cityOf, listTimeZones } from "../account/timeZones";
import { PlaceSearch } from "../places/PlaceSearch";
import { useSaveSocial } from "../social/hooks";
import { knownZoneOf } from "./EventHeading";
import { eventTexts } from "./texts";

const SUGGESTED_MINUTE_OF_DAY = 9 * 60;
const AUDIENCES = ["friends", "everyone"] as const;

type FieldsProps = { control: Control<z.input<typeof eventDraft>, unknown, EventDraft> };

export function EventSheet({ route, navigation }: ScreenProps<"EditEvent">) {
  const { event, groupId = null } = route.params;
  const t = useTexts(eventTexts);
  const save = useSaveSocial();
  const timeZone = knownZoneOf(event, useFormat().timeZone);
  const blank = useBlankEvent(groupId, timeZone);
  const form = useForm({
    resolver: zodResolver(eventDraft),
    defaultValues: { ...blank, ...event, timeZone },
  });
  const { control } = form;
  const audience = useField(control, "audience");

  return (
    <FormSheet
      title={t(event ? "editEvent" : "newEvent")}
      form={form}
      onSave={(draft) => save(({ events }) => events.save(draft))}
      onSaved={() => !event && navigation.navigate("Event", { id: blank.id })}
    >
      <FormText control={control} name="title" label={t("name")} />
      <Card isFlush>
        <StartFields control={control} />
        {!event && !groupId && (
          <Select
            icon={Eye}
            label={t("audience")}
            options={AUDIENCES.map((value) => ({ value, label: t(value) }))}
            {...audience}
          />
        )}
      </Card>
      <PlaceFields control={control} />
      <FormText
        control={control}
        name="description"
        label={t("description")}
        placeholder={t("descriptionHint")}
        multiline
      />
    </FormSheet>
  );
}

function useBlankEvent(groupId: string | null, timeZone: string): EventDraft {
  const device = useDevice();
  const [id] = useState(() => device.newId());
  const startAtMs = instantOf(
    { day: addDays(useToday(), 1), minuteOfDay: SUGGESTED_MINUTE_OF_DAY },
    timeZone,
  );
  return {
    id,
    title: "",
    description: "",
    startAtMs,
    timeZone,
    placeName: "",
    position: null,
    audience: groupId ? "group" : "friends",
    groupId,
  };
}

/** Another zone keeps the time on the clock: 9:00 in Lisbon becomes 9:00 in São Paulo. */
function StartFields({ control }: FieldsProps) {
  const t = useTexts(eventTexts);
  const { language } = useWording();
  const start = useField(control, "startAtMs");
  const zone = useField(control, "timeZone");
  const wallClock = wallClockAt(start.value, zone.value);

  function changeZone(timeZone: string): void {
    zone.onChange(timeZone);
    start.onChange(instantOf(wallClock, timeZone));
  }

  return (
    <>
      <DayField
        label={t("date")}
        min={useToday()}
        value={wallClock.day}
        onChange={(day) => start.onChange(instantOf({ ...wallClock, day }, zone.value))}
      />
      <TimeField
        label={t("start")}
        value={wallClock.minuteOfDay}
        onChange={(minuteOfDay) =>
          start.onChange(instantOf({ ...wallClock, minuteOfDay }, zone.value))
        }
      />
      <SearchSelect
        icon={Globe}
        label={t("timeZone")}
        chosen={cityOf(zone.value)}
        listOptions={() => listTimeZones(language)}
        value={zone.value}
        onChange={changeZone}
      />
    </>
  );
}

function PlaceFields({ control }: FieldsProps) {
  const t = useTexts(eventTexts);
  const common = useTexts(commonTexts);
  const name = useField(control, "placeName");
  const position = useField(control, "position");
  return (
    <>
      {position.value ? (
        <Card isFlush>
          <ListRow
            icon={MapPin}
            iconColour="accent"
            title={t("pinned")}
            trailing={<Pill label={common("remove")} onPress={() => position.onChange(null)} />}
          />
        </Card>
      ) : (
        <PlaceSearch
          label={t("findPlace")}
          onPick={(place) => {
            name.onChange(place.name);
            position.onChange(place.position);
          }}
        />
      )}
      <FormText control={control} name="placeName" label={t("place")} />
    </>
  );
}
