import type { ReceivedClaim } from "@stomp/contract/championships/schemas";
import { useInfiniteQuery } from "@tanstack/react-query";
import Gift from "lucide-react-native/icons/gift";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { useAthleteName } from "../../../i18n/athleteName";
import { useFormat, useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Avatar } from "../../../ui/Avatar";
import { Card } from "../../../ui/Card";
import { Row } from "../../../ui/layout";
import { PagedList } from "../../../ui/List";
import { Screen } from "../../../ui/Screen";
import { Text } from "../../../ui/Text";
import { organiserTexts } from "./texts";

export function ClaimsScreen({ route }: ScreenProps<"PrizeClaims">) {
  const t = useTexts(organiserTexts);
  const query = useInfiniteQuery(
    useApi().championships.organiser.listClaims.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ ...route.params, cursor }),
    }),
  );
  return (
    <Screen title={t("claims")} layout="fixed">
      <PagedList
        look="cards"
        query={query}
        keyOf={({ id }) => id}
        renderItem={(claim) => <ClaimCard claim={claim} />}
        empty={{ icon: Gift, title: t("noClaims"), body: t("noClaimsBody") }}
      />
    </Screen>
  );
}

function ClaimCard({ claim: { place, athlete, text } }: { claim: ReceivedClaim }) {
  const format = useFormat();
  const nameOf = useAthleteName();
  return (
    <Card>
      <Row>
        <Text variant="number" colour="gold">{`#${format.number(place)}`}</Text>
        <Avatar athlete={athlete} size={36} />
        <Text variant="strong">{nameOf(athlete)}</Text>
      </Row>
      <Text selectable>{text}</Text>
    </Card>
  );
}
