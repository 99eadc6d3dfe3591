import { zodResolver } from "@hookform/resolvers/zod";
import { profileDetails, type Consents } from "@stomp/contract/account/schemas";
import { useMutation } from "@tanstack/react-query";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useSession } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { FormText } from "../../ui/formFields";
import { SwitchRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { CONSENT_ROWS } from "./consentRows";
import { consentTexts } from "./consentTexts";
import { changeConsents } from "./profile";

const nameForm = profileDetails.pick({ displayName: true });

const NO_CONSENTS: Consents = {
  publicProfile: false,
  social: false,
  rankingVisible: false,
  healthSync: false,
};

export function ConsentScreen() {
  const t = useTexts(consentTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const [consents, setConsents] = useState(NO_CONSENTS);
  const showsName = consents.publicProfile || consents.social || consents.rankingVisible;
  const form = useForm({ resolver: zodResolver(nameForm), defaultValues: { displayName: "" } });
  const answer = useMutation({
    async mutationFn(displayName: string | null) {
      if (displayName) await session.api.account.update({ displayName });
      await changeConsents(session, consents);
    },
  });
  const submit = showsName
    ? form.handleSubmit(({ displayName }) => answer.mutate(displayName))
    : () => answer.mutate(null);

  return (
    <Screen
      title={t("title")}
      footer={<Button label={common("continue")} isBusy={answer.isPending} onPress={submit} />}
    >
      <Text colour="muted">{t("intro")}</Text>
      <Card isFlush>
        {CONSENT_ROWS.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(name)}
            detail={t(`${name}Detail`)}
            isOn={consents[name]}
            onChange={(isOn) => setConsents({ ...consents, [name]: isOn })}
          />
        ))}
      </Card>
      {showsName && (
        <FormText
          control={form.control}
          name="displayName"
          label={t("shownName")}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <Banner icon={ShieldCheck} title={t("zones")} body={t("zonesDetail")} />
    </Screen>
  );
}
