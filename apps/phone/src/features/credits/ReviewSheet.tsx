import { zodResolver } from "@hookform/resolvers/zod";
import { PARTNER_REWARD_CENTS, partnerTerms } from "@stomp/contract/credits/endpoints";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useApi } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { AnswerButtons } from "../../ui/AnswerButtons";
import { Card } from "../../ui/Card";
import { FormNumber } from "../../ui/formFields";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { partnerTexts } from "./partnerTexts";

export function ReviewSheet({ route, navigation }: ScreenProps<"ReviewPartner">) {
  const { id, name, pitch, currency } = route.params.application;
  const t = useTexts(partnerTexts);
  const { credits } = useApi();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(partnerTerms) });
  const afterwards = { onSuccess: navigation.goBack, onSettled: useRefresh("credits") };
  const approve = useMutation(credits.approve.mutationOptions(afterwards));
  const decline = useMutation(credits.decline.mutationOptions(afterwards));
  const footer = (
    <AnswerButtons
      approve={{
        isBusy: approve.isPending,
        onPress: handleSubmit((terms) => approve.mutate({ ...terms, id })),
      }}
      decline={{ isBusy: decline.isPending, onPress: () => decline.mutate({ id }) }}
    />
  );
  return (
    <Screen title={t("application")} overline={t("program")} footer={footer}>
      <Card>
        <Text variant="heading">{name}</Text>
        <Text>{pitch}</Text>
      </Card>
      <FormNumber
        control={control}
        name="rewardCents"
        label={t("reward")}
        unit={currency}
        range={PARTNER_REWARD_CENTS}
        scale={100}
        isWhole
      />
    </Screen>
  );
}
