import { zodResolver } from "@hookform/resolvers/zod";
import { REPORT_REASONS } from "@stomp/contract/social/kinds";
import { reportDraft, type ReportDraft } from "@stomp/contract/social/moderation";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useForm } from "react-hook-form";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { useDiscardGuard } from "../../ui/feedback";
import { FormText } from "../../ui/formFields";
import { useField } from "../../ui/FormSheet";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { useToast } from "../../ui/Toast";
import { Touchable } from "../../ui/Touchable";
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
            <ReasonRow
              key={value}
              title={t(value)}
              isChosen={value === reason.value}
              onPress={() => reason.onChange(value)}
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

function ReasonRow({
  title,
  isChosen,
  onPress,
}: {
  title: string;
  isChosen: boolean;
  onPress(): void;
}) {
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onPress}>
      <ListRow
        title={title}
        trailing={
          <Icon icon={isChosen ? CircleCheck : Circle} colour={isChosen ? "accent" : "muted"} />
        }
      />
    </Touchable>
  );
}
