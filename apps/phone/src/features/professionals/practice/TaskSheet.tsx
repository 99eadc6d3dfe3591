import { zodResolver } from "@hookform/resolvers/zod";
import { newTask } from "@stomp/contract/professionals/schemas";
import { withPresence } from "@stomp/rules/lists";
import { addDays } from "@stomp/rules/time";
import { instantOf } from "@stomp/rules/wallClock";
import Users from "lucide-react-native/icons/users";
import { useForm } from "react-hook-form";
import { useFormat, useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Card } from "../../../ui/Card";
import { DateTimeField } from "../../../ui/dateFields";
import { FormText } from "../../../ui/formFields";
import { FormSheet, useField } from "../../../ui/FormSheet";
import { SwitchRow } from "../../../ui/ListRow";
import { Field } from "../../../ui/TextField";
import { useToday } from "../../../ui/useNow";
import { useSend } from "../hooks";
import { careTexts } from "../texts/care";
import { clientsTexts } from "../texts/clients";
import { useClientOptions } from "./useClients";

const USUAL_DUE_MINUTE = 20 * 60;

export function TaskSheet({ route }: ScreenProps<"ClientTask">) {
  const { linkId, task } = route.params;
  const t = useTexts(careTexts);
  const send = useSend();
  const today = useToday();
  const dueAtMs = instantOf(
    { day: addDays(today, 1), minuteOfDay: USUAL_DUE_MINUTE },
    useFormat().timeZone,
  );
  const form = useForm({
    resolver: zodResolver(newTask),
    defaultValues: { title: "", notes: "", dueAtMs, ...task, linkIds: linkId ? [linkId] : [] },
  });
  const { control, formState } = form;
  const clients = useField(control, "linkIds");
  const edited = task && linkId ? { id: task.id, linkId } : undefined;
  return (
    <FormSheet
      title={t("task")}
      form={form}
      onSave={(values) =>
        send(({ pro }) =>
          edited ? pro.updateTask({ ...values, ...edited }) : pro.assignTask(values),
        )
      }
      onDelete={edited && (() => send(({ pro }) => pro.removeTask(edited)))}
    >
      <FormText control={control} name="title" label={t("taskTitle")} />
      <FormText control={control} name="notes" label={t("instructions")} multiline />
      <Card isFlush>
        <DateTimeField label={t("dueLabel")} min={today} {...useField(control, "dueAtMs")} />
      </Card>
      {!linkId && <ClientChoice {...clients} hasError={Boolean(formState.errors.linkIds)} />}
    </FormSheet>
  );
}

type ClientChoiceProps = { value: string[]; hasError: boolean; onChange(linkIds: string[]): void };

function ClientChoice({ value: chosen, hasError, onChange }: ClientChoiceProps) {
  const t = useTexts(clientsTexts);
  const options = useClientOptions();
  const everyone = options.map(({ value }) => value);
  return (
    <>
      <Field label={t("clients")} error={hasError ? t("chooseClient") : undefined}>
        <Card isFlush>
          <SwitchRow
            icon={Users}
            title={t("allClients")}
            isOn={chosen.length > 0 && chosen.length === everyone.length}
            onChange={(isOn) => onChange(isOn ? everyone : [])}
          />
        </Card>
      </Field>
      <Card isFlush>
        {options.map(({ value, label }) => (
          <SwitchRow
            key={value}
            title={label}
            isOn={chosen.includes(value)}
            onChange={(isOn) => onChange(withPresence(chosen, value, isOn))}
          />
        ))}
      </Card>
    </>
  );
}
