import { zodResolver } from "@hookform/resolvers/zod";
import { invitation, teamName } from "@stomp/contract/championships/teams";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useApi } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useFailureText } from "../../i18n/failureText";
import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { useDiscardGuard } from "../../ui/feedback";
import { FormText } from "../../ui/formFields";
import { FormSheet } from "../../ui/FormSheet";
import { Screen } from "../../ui/Screen";
import { teamTexts } from "./texts";

export function CreateTeamSheet() {
  const t = useTexts(teamTexts);
  const { teams } = useApi().championships;
  const refresh = useRefresh("championships");
  const form = useForm({ resolver: zodResolver(teamName), defaultValues: { name: "" } });
  return (
    <FormSheet
      title={t("create")}
      form={form}
      onSave={(team) => teams.create.call(team).then(refresh)}
    >
      <FormText
        control={form.control}
        name="name"
        label={t("name")}
        hint={t("nameHint")}
        autoFocus
      />
    </FormSheet>
  );
}

export function JoinTeamSheet() {
  const t = useTexts(teamTexts);
  const failureText = useFailureText();
  const form = useForm({ resolver: zodResolver(invitation), defaultValues: { code: "" } });
  const leave = useDiscardGuard(form.formState.isDirty);
  const join = useMutation(
    useApi().championships.teams.join.mutationOptions({
      meta: { showsOwnError: true },
      onSuccess: useRefresh("championships"),
    }),
  );
  const submit = form.handleSubmit((typed) => join.mutate(typed, { onSuccess: leave }));
  return (
    <Screen
      title={t("joinWithCode")}
      footer={<Button label={t("join")} isBusy={join.isPending} onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="code"
        label={t("code")}
        hint={t("codeHint")}
        error={join.error ? failureText(join.error) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
    </Screen>
  );
}
