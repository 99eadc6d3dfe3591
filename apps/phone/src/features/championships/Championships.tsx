import { useIsFocused } from "@react-navigation/native";
import type { ChampionshipFilter } from "@stomp/contract/championships/schemas";
import { useInfiniteQuery } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import Trophy from "lucide-react-native/icons/trophy";
import { useState, type ReactNode } from "react";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import type { EmptyStateProps } from "../../ui/states";
import { useKnownSubscription, useSubscriptionCheck } from "../subscription/knownSubscription";
import { PremiumGate } from "../subscription/PremiumGate";
import { subscriptionTexts } from "../subscription/texts";
import { ChampionshipCard } from "./ChampionshipCard";
import { championshipTexts } from "./texts";

const SHELVES = ["current", "mine", "past"] as const;

/** The Compete tab's section. Once the subscription has expired, only paid entries are left in it. */
export function Championships() {
  const t = useTexts(championshipTexts);
  const subscriptionText = useTexts(subscriptionTexts);
  const { navigate } = useAppNavigation();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>("current");
  useSubscriptionCheck();

  if (useKnownSubscription()?.state === "expired") {
    const locked = {
      icon: Lock,
      title: subscriptionText("locked"),
      body: subscriptionText("championshipsDetail"),
      action: {
        label: subscriptionText("seeSubscription"),
        onPress: () => navigate("Subscription"),
      },
    };
    return <ChampionshipList filter={{ shelf: "paid" }} empty={locked} />;
  }
  return (
    <ChampionshipList
      filter={{ shelf }}
      empty={{ icon: Trophy, title: t("none"), body: t(`${shelf}Empty`) }}
      header={
        <Row gap={8} wraps>
          {SHELVES.map((choice) => (
            <Pill
              key={choice}
              label={t(choice)}
              isSelected={choice === shelf}
              onPress={() => setShelf(choice)}
            />
          ))}
        </Row>
      }
    />
  );
}

export function KindScreen({ route }: ScreenProps<"ChampionshipsOfKind">) {
  const { kind } = route.params;
  const t = useTexts(championshipTexts);
  return (
    <PremiumGate feature="championships">
      <Screen overline={t("title")} title={t(kind)} layout="fixed">
        <ChampionshipList
          filter={{ shelf: "current", kind }}
          empty={{ icon: Trophy, title: t("none"), body: t("currentEmpty") }}
        />
      </Screen>
    </PremiumGate>
  );
}

export function WeightLossCard() {
  const t = useTexts(championshipTexts);
  const { navigate } = useAppNavigation();
  return (
    <Card isFlush>
      <ListRow
        icon={Trophy}
        iconColour="gold"
        title={t("weightLossEntry")}
        detail={t("weightLossPitch")}
        onPress={() => navigate("ChampionshipsOfKind", { kind: "weightLoss" })}
      />
    </Card>
  );
}

type ChampionshipListProps = {
  filter: ChampionshipFilter;
  empty: EmptyStateProps;
  header?: ReactNode;
};

function ChampionshipList({ filter, ...list }: ChampionshipListProps) {
  const query = useInfiniteQuery(
    useApi().championships.list.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ ...filter, cursor }),
      enabled: useIsFocused(),
    }),
  );
  return (
    <PagedList
      {...list}
      look="cards"
      query={query}
      keyOf={({ id }) => id}
      renderItem={(championship) => (
        <ChampionshipCard championship={championship} opens="Championship" />
      )}
    />
  );
}
