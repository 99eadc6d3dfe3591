import { zodResolver } from "@hookform/resolvers/zod";
import { activityDetails, type ActivityDetails } from "@stomp/contract/activities/schemas";
import { SPORTS } from "@stomp/rules/activities/sport";
import { useMutation } from "@tanstack/react-query";
import { Controller, useForm } from "react-hook-form";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useDiscardGuard } from "../../ui/feedback";
import { FormText } from "../../ui/formFields";
import { Screen } from "../../ui/Screen";
import { Select } from "../../ui/Select";
import { SPORT_ICONS, sportTexts } from "./sports";
import { activityTexts } from "./texts";

const formSchema = activityDetails.omit({ cuts: true });

export type DetailsEditorProps = {
  details: ActivityDetails;
  onSave(changes: Partial<ActivityDetails>): Promise<void>;
};

export function DetailsForm({ details, onSave }: DetailsEditorProps) {
  const t = useTexts(activityTexts);
  const common = useTexts(commonTexts);
  const sportName = useTexts(sportTexts);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: formSchema.parse(details),
  });
  const leave = useDiscardGuard(formState.isDirty);
  const save = useMutation({ mutationFn: onSave, onSuccess: leave });
  const sports = SPORTS.map((sport) => ({
    value: sport,
    label: sportName(sport),
    icon: SPORT_ICONS[sport],
  }));

  return (
    <Screen
      title={t("details")}
      footer={
        <Button
          label={common("save")}
          isBusy={save.isPending}
          onPress={handleSubmit((changes) => save.mutate(changes))}
        />
      }
    >
      <FormText
        control={control}
        name="title"
        label={t("name")}
        placeholder={sportName(details.sport)}
      />
      <Card isFlush>
        <Controller
          control={control}
          name="sport"
          render={({ field }) => (
            <Select
              label={t("sport")}
              options={sports}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </Screen>
  );
}
