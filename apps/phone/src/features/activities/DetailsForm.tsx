import { zodResolver } from "@hookform/resolvers/zod";
import { activityDetails, type ActivityDetails } from "@stomp/contract/activities/schemas";
import { isOnFoot } from "@stomp/rules/activities/sport";
import { useForm } from "react-hook-form";
import { useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { FormText } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { Select } from "../../ui/Select";
import { EffortSelect } from "./EffortSelect";
import { withDefaultShoe } from "./estimate";
import { ShoeSelect } from "./shoes/ShoeSelect";
import { SPORT_ICONS, sportTexts, useSportOptions } from "./sports";
import { activityTexts } from "./texts";

const formSchema = activityDetails.omit({ cuts: true });

export type DetailsEditorProps = {
  details: ActivityDetails;
  onSave(changes: Partial<ActivityDetails>): Promise<void>;
};

export function DetailsForm({ details, onSave }: DetailsEditorProps) {
  const t = useTexts(activityTexts);
  const sportName = useTexts(sportTexts);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: formSchema.parse(withDefaultShoe(useSession(), details)),
  });
  const { control } = form;
  const [sport, shoe] = [useField(control, "sport"), useField(control, "shoeId")];
  const wearsShoes = isOnFoot(sport.value);

  return (
    <FormSheet
      title={t("details")}
      form={form}
      onSave={(changes) => onSave(wearsShoes ? changes : { ...changes, shoeId: null })}
    >
      <FormText
        control={control}
        name="title"
        label={t("name")}
        placeholder={sportName(sport.value)}
      />
      <Card isFlush>
        <Select
          icon={SPORT_ICONS[sport.value]}
          label={t("sport")}
          options={useSportOptions()}
          {...sport}
        />
        <EffortSelect {...useField(control, "effort")} />
        {wearsShoes && <ShoeSelect {...shoe} />}
      </Card>
      <FormText control={control} name="notes" label={t("notes")} hint={t("notesHint")} multiline />
    </FormSheet>
  );
}
