import type { QueuedReview } from "@stomp/contract/championships/reviews";
import { useInfiniteQuery } from "@tanstack/react-query";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useAthleteName } from "../../i18n/athleteName";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { reasonTexts } from "./reasons";
import { reviewTexts } from "./texts";

export function QueueMenuRow() {
  const t = useTexts(reviewTexts);
  const { navigate } = useAppNavigation();
  const hasWork = Boolean(useQueue().data?.pages[0]?.items.length);
  return (
    <ListRow
      icon={ShieldCheck}
      iconColour={hasWork ? "orange" : "muted"}
      title={t("queue")}
      detail={hasWork ? t("casesWait") : undefined}
      onPress={() => navigate("ReviewQueue", {})}
    />
  );
}

export function QueueScreen({ route }: ScreenProps<"ReviewQueue">) {
  const t = useTexts(reviewTexts);
  const query = useQueue(route.params.championshipId);
  return (
    <Screen title={t("queue")} layout="fixed">
      <PagedList
        look="cards"
        query={query}
        keyOf={({ id }) => id}
        renderItem={(review) => <QueuedCard review={review} />}
        empty={{ icon: ShieldCheck, title: t("empty"), body: t("emptyBody") }}
      />
    </Screen>
  );
}

function QueuedCard({
  review: { id, athlete, championshipName, reasons, isAppeal, openedAtMs },
}: {
  review: QueuedReview;
}) {
  const t = useTexts(reviewTexts);
  const reasonText = useTexts(reasonTexts);
  const format = useFormat();
  const nameOf = useAthleteName();
  const { navigate } = useAppNavigation();
  return (
    <Card onPress={() => navigate("ReviewCase", { id })}>
      <Row>
        <Avatar athlete={athlete} />
        <Column gap={0} fills>
          <Text variant="strong">{nameOf(athlete)}</Text>
          <Text variant="caption">{`${championshipName ?? t("flaggedActivity")} · ${format.dateTime(openedAtMs)}`}</Text>
        </Column>
      </Row>
      <Row gap={8} wraps>
        {isAppeal && <Pill isSmall isStrong label={t("appealed")} />}
        {reasons.map((reason) => (
          <Pill
            key={reason}
            isSmall
            icon={TriangleAlert}
            iconColour="orange"
            label={reasonText(reason)}
          />
        ))}
      </Row>
    </Card>
  );
}

function useQueue(championshipId?: string) {
  return useInfiniteQuery(
    useApi().championships.reviews.list.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ championshipId, cursor }),
    }),
  );
}
