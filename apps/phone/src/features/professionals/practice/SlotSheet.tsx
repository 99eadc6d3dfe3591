import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_SLOTS_IN_A_ROW, newSlots } from "@stomp/contract/professionals/schemas";
import { addDays, HOUR_MS } from "@stomp/rules/time";
import { instantOf } from "@stomp/rules/wallClock";
import Copy from "lucide-react-native/icons/copy";
import Hourglass from "lucide-react-native/icons/hourglass";
import User from "lucide-react-native/icons/user";
import { useForm } from "react-hook-form";
import { useFormat, useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Card } from "../../../ui/Card";
import { DateTimeField } from "../../../ui/dateFields";
import { FormText } from "../../../ui/formFields";
import { FormSheet, useField } from "../../../ui/FormSheet";
import { ListRow } from "../../../ui/ListRow";
import { SearchSelect } from "../../../ui/SearchSelect";
import { Select } from "../../../ui/Select";
import { Text } from "../../../ui/Text";
import { useNowMs, useToday } from "../../../ui/useNow";
import { useSend } from "../hooks";
import { JoinCallCard } from "../JoinCallCard";
import { agendaTexts } from "../texts/agenda";
import { useClientOptions } from "./useClients";

const DURATIONS_MIN = [15, 20, 30, 45, 60, 90, 120];
const USUAL_START_MINUTE = 9 * 60;
const USUAL_SLOT = { durationMin: 45, place: "", count: 1 };

export function SlotSheet({ route }: ScreenProps<"AgendaSlot">) {
  const today = useToday();
  const { day = addDays(today, 1), linkId = null, slot } = route.params;
  const t = useTexts(agendaTexts);
  const format = useFormat();
  const send = useSend();
  const morningMs = instantOf({ day, minuteOfDay: USUAL_START_MINUTE }, format.timeZone);
  const nextHourMs = Math.ceil(useNowMs() / HOUR_MS) * HOUR_MS;
  const startAtMs = Math.max(morningMs, nextHourMs);
  const form = useForm({
    resolver: zodResolver(newSlots),
    defaultValues: { ...USUAL_SLOT, startAtMs, linkId, ...slot },
  });
  const client = useField(form.control, "linkId");
  const count = useField(form.control, "count");
  const durations = DURATIONS_MIN.map((value) => ({
    value,
    label: t("minutes", { count: value }),
  }));
  const counts = Array.from({ length: MAX_SLOTS_IN_A_ROW }, (_, index) => ({
    value: index + 1,
    label: format.number(index + 1),
  }));

  function chooseClient(linkId: string | null): void {
    client.onChange(linkId);
    count.onChange(1);
  }

  return (
    <FormSheet
      title={t(client.value ? "appointment" : "slot")}
      form={form}
      onSave={(values) =>
        send(({ pro }) =>
          slot ? pro.updateSlot({ ...values, id: slot.id }) : pro.addSlots(values),
        )
      }
      deleteWarning={slot?.linkId ? t("deletingCancels") : undefined}
      onDelete={slot && (() => send(({ pro }) => pro.removeSlot({ id: slot.id })))}
    >
      {slot?.linkId ? <JoinCallCard place={slot.place} /> : null}
      <Card isFlush>
        <ClientSelect
          value={client.value}
          onChange={chooseClient}
          isFixed={Boolean(slot?.linkId)}
        />
        <DateTimeField label={t("starts")} min={today} {...useField(form.control, "startAtMs")} />
        <Select
          label={t("length")}
          icon={Hourglass}
          options={durations}
          {...useField(form.control, "durationMin")}
        />
        {!slot && !client.value && (
          <Select label={t("inARow")} icon={Copy} options={counts} {...count} />
        )}
      </Card>
      <FormText control={form.control} name="place" label={t("place")} />
      <Text variant="caption">{t("ownZone")}</Text>
    </FormSheet>
  );
}

type ClientSelectProps = {
  value: string | null;
  isFixed: boolean;
  onChange(linkId: string | null): void;
};

function ClientSelect({ isFixed, ...choice }: ClientSelectProps) {
  const t = useTexts(agendaTexts);
  const options = [{ value: null, label: t("open") }, ...useClientOptions()];
  const chosen = options.find(({ value }) => value === choice.value)?.label ?? "";
  if (isFixed) return <ListRow icon={User} title={t("client")} value={chosen} />;
  return (
    <SearchSelect
      icon={User}
      label={t("client")}
      chosen={chosen}
      listOptions={() => options}
      {...choice}
    />
  );
}
