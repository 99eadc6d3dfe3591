import type { LinkRequest } from "@stomp/contract/professionals/schemas";
import { useInfiniteQuery } from "@tanstack/react-query";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { AnswerButtons } from "../../../ui/AnswerButtons";
import { Avatar } from "../../../ui/Avatar";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { Column, Row } from "../../../ui/layout";
import { PagedList } from "../../../ui/List";
import { Screen } from "../../../ui/Screen";
import { Text } from "../../../ui/Text";
import { useRefreshOnNotice, useSendButton } from "../hooks";
import { clientsTexts } from "../texts/clients";
import { linkTexts } from "../texts/links";

export function RequestsScreen({ navigation }: ScreenProps<"ClientRequests">) {
  const t = useTexts(clientsTexts);
  const requests = useInfiniteQuery(
    useApi().professionals.pro.listRequests.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
  useRefreshOnNotice();

  const invite = { label: t("invite"), onPress: () => navigation.navigate("InviteClient") };
  return (
    <Screen title={t("requests")} layout="fixed">
      <PagedList
        query={requests}
        look="cards"
        keyOf={({ linkId }) => linkId}
        renderItem={(request) => <RequestCard {...request} />}
        empty={{ icon: UserPlus, title: t("noRequests"), body: t("noClientsBody"), action: invite }}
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
