import { zodResolver } from "@hookform/resolvers/zod";
import { invitation, teamName } from "@stomp/contract/championships/teams";
import { useForm } from "react-hook-form";
import { useApi } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useTexts } from "../../i18n/wording";
import { FormText } from "../../ui/formFields";
import { FormSheet } from "../../ui/FormSheet";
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
  const { teams } = useApi().championships;
  const refresh = useRefresh("championships");
  const form = useForm({ resolver: zodResolver(invitation), defaultValues: { code: "" } });
  return (
    <FormSheet
      title={t("joinWithCode")}
      saveLabel={t("join")}
      form={form}
      onSave={(typed) => teams.join.call(typed).then(refresh)}
    >
      <FormText
        control={form.control}
        name="code"
        label={t("code")}
        hint={t("codeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
