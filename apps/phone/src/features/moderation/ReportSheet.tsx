import { zodResolver } from "@hookform/resolvers/zod";
import { REPORT_REASONS } from "@stomp/contract/social/kinds";
import { reportDraft, type ReportDraft } from "@stomp/contract/social/moderation";
import { useForm } from "react-hook-form";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { ChoiceRow } from "../../ui/ChoiceRow";
import { useDiscardGuard } from "../../ui/feedback";
import { FormText } from "../../ui/formFields";
import { useField } from "../../ui/FormSheet";
import { Screen } from "../../ui/Screen";
import { useToast } from "../../ui/Toast";
import { useSocialChange } from "../social/hooks";
import { moderationTexts } from "./texts";

export function ReportSheet({ route }: ScreenProps<"ReportAbuse">) {
  const { target } = route.params;
  const t = useTexts(moderationTexts);
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(reportDraft), defaultValues: { target, note: "" } });
  const reason = useField(form.control, "reason");
  const leave = useDiscardGuard(form.formState.dirtyFields.note === true);
  const send = useSocialChange(
    ({ reports }, draft: ReportDraft) => reports.create(draft),
    () => {
      leave();
      toast(t("sent"));
    },
  );

  return (
    <Screen
      title={t("report")}
      overline={t(target.kind)}
      footer={
        <Button
          label={t("send")}
          isDisabled={!reason.value}
          isBusy={send.isPending}
          onPress={form.handleSubmit((draft) => send.mutate(draft))}
        />
      }
    >
      <Section title={t("whatIsWrong")}>
        <Card isFlush>
          {REPORT_REASONS.map((value) => (
            <ChoiceRow
              key={value}
              title={t(value)}
              isChosen={value === reason.value}
              onChoose={() => reason.onChange(value)}
            />
          ))}
        </Card>
      </Section>
      <FormText
        control={form.control}
        name="note"
        label={t("note")}
        hint={t("whoSees")}
        multiline
      />
    </Screen>
  );
}
