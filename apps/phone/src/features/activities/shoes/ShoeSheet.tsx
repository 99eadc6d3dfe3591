import { zodResolver } from "@hookform/resolvers/zod";
import { defaultShoePreference } from "@stomp/contract/activities/preferences";
import { shoe, SHOE_RANGES, type Shoe } from "@stomp/contract/activities/schemas";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { useRecord, useSession } from "../../../data/hooks";
import { saveRecords } from "../../../data/records";
import type { Session } from "../../../data/session";
import { useFormat, useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Card } from "../../../ui/Card";
import { FormNumber, FormText } from "../../../ui/formFields";
import { FormSheet, useField } from "../../../ui/FormSheet";
import { SwitchRow } from "../../../ui/ListRow";
import { Loaded } from "../../../ui/states";
import { shoeTexts } from "./texts";

const NEW_SHOE: Shoe = { name: "", earlierM: null, replaceAtM: 700_000, isRetired: false };
const formSchema = shoe.extend({ isDefault: z.boolean() });

export function NewShoeSheet() {
  return <ShoeForm />;
}

export function ShoeSheet({ route: { params } }: ScreenProps<"Shoe">) {
  return (
    <Loaded query={useRecord("shoe", params.id)}>
      {(record) => <ShoeForm id={params.id} stored={record?.body} />}
    </Loaded>
  );
}

function ShoeForm({ id, stored = NEW_SHOE }: { id?: string; stored?: Shoe }) {
  const t = useTexts(shoeTexts);
  const format = useFormat();
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...stored,
      isDefault: !id || id === session.preferences.get(defaultShoePreference),
    },
  });
  const { control } = form;
  const [isDefault, isRetired] = [useField(control, "isDefault"), useField(control, "isRetired")];
  const inDistanceUnit = { scale: format.distanceUnitM, unit: format.distanceUnit };

  return (
    <FormSheet
      title={t(id ? "edit" : "add")}
      form={form}
      onSave={(values) => writeShoe(session, id ?? session.device.newId(), values)}
      onDelete={id ? () => writeShoe(session, id, null) : undefined}
    >
      <FormText control={control} name="name" label={t("name")} />
      <FormNumber
        control={control}
        name="earlierM"
        label={t("earlier")}
        range={SHOE_RANGES.earlierM}
        {...inDistanceUnit}
      />
      <FormNumber
        control={control}
        name="replaceAtM"
        label={t("replaceAt")}
        range={SHOE_RANGES.replaceAtM}
        {...inDistanceUnit}
      />
      <Card isFlush>
        {!isRetired.value && (
          <SwitchRow title={t("useForRuns")} isOn={isDefault.value} onChange={isDefault.onChange} />
        )}
        {id && (
          <SwitchRow title={t("retired")} isOn={isRetired.value} onChange={isRetired.onChange} />
        )}
      </Card>
    </FormSheet>
  );
}

/** Null deletes the pair. A deleted or retired pair stops being the default. */
async function writeShoe(
  session: Session,
  id: string,
  body: z.infer<typeof formSchema> | null,
): Promise<void> {
  const { preferences } = session;
  await saveRecords(session, [{ kind: "shoe", id, body }]);
  if (body?.isDefault && !body.isRetired) await preferences.set(defaultShoePreference, id);
  else if (preferences.get(defaultShoePreference) === id)
    await preferences.set(defaultShoePreference, null);
}
