import { zodResolver } from "@hookform/resolvers/zod";
import { PARTNER_REWARD_CENTS, partnerTerms } from "@stomp/contract/credits/endpoints";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useApi } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { FormNumber } from "../../ui/formFields";
import { Row } from "../../ui/layout";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { partnerTexts } from "./partnerTexts";
import { useRefreshCredits } from "./useRefreshCredits";

export function ReviewSheet({ route, navigation }: ScreenProps<"ReviewPartner">) {
  const { id, name, pitch, currency } = route.params.application;
  const t = useTexts(partnerTexts);
  const { credits } = useApi();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(partnerTerms) });
  const afterwards = { onSuccess: navigation.goBack, onSettled: useRefreshCredits() };
  const approve = useMutation(credits.approve.mutationOptions(afterwards));
  const decline = useMutation(credits.decline.mutationOptions(afterwards));
  const footer = (
    <Row>
      <Button
        flex={1}
        variant="danger"
        label={t("decline")}
        isBusy={decline.isPending}
        onPress={() => decline.mutate({ id })}
      />
      <Button
        flex={2}
        label={t("approve")}
        isBusy={approve.isPending}
        onPress={handleSubmit((terms) => approve.mutate({ ...terms, id }))}
      />
    </Row>
  );
  return (
    <Screen title={t("application")} footer={footer}>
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
