import { useInfiniteQuery } from "@tanstack/react-query";
import Handshake from "lucide-react-native/icons/handshake";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { IconDisc } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { FittedText, Text } from "../../ui/Text";
import { partnerTexts } from "./partnerTexts";

export function ApplicationsScreen({ navigation }: ScreenProps<"PartnerApplications">) {
  const t = useTexts(partnerTexts);
  const format = useFormat();
  const applications = useInfiniteQuery(
    useApi().credits.listApplications.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
  return (
    <Screen title={t("applications")} layout="fixed">
      <PagedList
        query={applications}
        look="cards"
        keyOf={({ id }) => id}
        renderItem={(application) => (
          <Card onPress={() => navigation.navigate("ReviewPartner", { application })}>
            <Row>
              <IconDisc icon={Handshake} size={48} />
              <Column gap={0} fills>
                <FittedText variant="heading">{application.name}</FittedText>
                <Text variant="caption">{format.dateTime(application.appliedAtMs)}</Text>
              </Column>
            </Row>
            <Text colour="muted" numberOfLines={2}>
              {application.pitch}
            </Text>
          </Card>
        )}
        empty={{ icon: Handshake, title: t("noApplications") }}
      />
    </Screen>
  );
}
