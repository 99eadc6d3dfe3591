import { zodResolver } from "@hookform/resolvers/zod";
import { invitation } from "@stomp/contract/professionals/endpoints";
import type { LinkRequest } from "@stomp/contract/professionals/schemas";
import { useInfiniteQuery } from "@tanstack/react-query";
import AtSign from "lucide-react-native/icons/at-sign";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useForm } from "react-hook-form";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { commonTexts } from "../../../i18n/commonTexts";
import { useTexts } from "../../../i18n/wording";
import { AnswerButtons } from "../../../ui/AnswerButtons";
import { Avatar } from "../../../ui/Avatar";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { FormText } from "../../../ui/formFields";
import { FormSheet } from "../../../ui/FormSheet";
import { Column, Row } from "../../../ui/layout";
import { PagedList } from "../../../ui/List";
import { Screen } from "../../../ui/Screen";
import { Text } from "../../../ui/Text";
import { useToast } from "../../../ui/Toast";
import { useSend, useSendButton } from "../hooks";
import { clientsTexts } from "../texts/clients";
import { linkTexts } from "../texts/links";

export function RequestsScreen() {
  const t = useTexts(clientsTexts);
  const requests = useInfiniteQuery(
    useApi().professionals.pro.listRequests.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
  return (
    <Screen title={t("requests")} layout="fixed">
      <PagedList
        query={requests}
        look="cards"
        keyOf={({ linkId }) => linkId}
        renderItem={(request) => <RequestCard {...request} />}
        empty={{ icon: UserPlus, title: t("noRequests"), body: t("noClientsBody") }}
      />
    </Screen>
  );
}

function RequestCard({ linkId, askedBy, athlete }: LinkRequest) {
  const t = useTexts(linkTexts);
  const accept = useSendButton((api) => api.pro.accept({ linkId }));
  const close = useSendButton((api) => api.pro.closeLink({ linkId }));
  const isOwn = askedBy === "pro";
  return (
    <Card>
      <Row>
        <Avatar athlete={athlete} />
        <Column gap={0} fills>
          <Text variant="strong">{athlete.name}</Text>
          <Text variant="caption">{t(isOwn ? "awaitsThem" : "awaitsYou")}</Text>
        </Column>
      </Row>
      {isOwn ? (
        <Button variant="secondary" label={t("withdraw")} {...close} />
      ) : (
        <AnswerButtons approve={accept} decline={close} />
      )}
    </Card>
  );
}

export function InviteSheet() {
  const t = useTexts(clientsTexts);
  const send = useSend();
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(invitation), defaultValues: { handle: "" } });

  async function invite(values: { handle: string }): Promise<void> {
    await send((api) => api.pro.invite(values));
    toast(t("invited"));
  }

  return (
    <FormSheet
      title={t("invite")}
      saveLabel={useTexts(commonTexts)("send")}
      form={form}
      onSave={invite}
    >
      <FormText
        control={form.control}
        name="handle"
        label={t("handle")}
        hint={t("handleHint")}
        icon={AtSign}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
