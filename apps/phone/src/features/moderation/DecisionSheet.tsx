import { zodResolver } from "@hookform/resolvers/zod";
import { decision, type Decision } from "@stomp/contract/social/moderation";
import { useForm } from "react-hook-form";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useDiscardGuard } from "../../ui/feedback";
import { FormText } from "../../ui/formFields";
import { useField } from "../../ui/FormSheet";
import { SwitchRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { useSocialChange } from "../social/hooks";
import { ReportCard } from "./ReportCard";
import { moderationTexts } from "./texts";

export function DecisionSheet({ route }: ScreenProps<"DecideReport">) {
  const { report } = route.params;
  const t = useTexts(moderationTexts);
  const form = useForm({
    resolver: zodResolver(decision),
    defaultValues: { id: report.id, removesContent: true, suspensionReason: null },
  });
  const removal = useField(form.control, "removesContent");
  const suspension = useField(form.control, "suspensionReason");
  const suspends = suspension.value !== null;
  const decide = useSocialChange(
    ({ reports }, values: Decision) => reports.decide(values),
    useDiscardGuard(form.formState.isDirty),
  );

  return (
    <Screen
      title={t("decision")}
      footer={
        <Button
          label={t("apply")}
          isDisabled={!removal.value && !suspends}
          isBusy={decide.isPending}
          onPress={form.handleSubmit((values) => decide.mutate(values))}
        />
      }
    >
      <ReportCard report={report} />
      <Card isFlush>
        <SwitchRow
          title={t(report.target.kind === "profile" ? "resetProfile" : "removeContent")}
          detail={t("cannotBeUndone")}
          isOn={removal.value}
          onChange={removal.onChange}
        />
        <SwitchRow
          title={t("suspend")}
          detail={t("suspendDetail")}
          isOn={suspends}
          onChange={(isOn) => suspension.onChange(isOn ? t(report.reason) : null)}
        />
      </Card>
      {suspends && (
        <FormText
          control={form.control}
          name="suspensionReason"
          label={t("suspensionReason")}
          multiline
        />
      )}
    </Screen>
  );
}
