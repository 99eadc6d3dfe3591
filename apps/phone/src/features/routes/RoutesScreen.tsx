import type { Position } from "@stomp/rules/geo";
import { useInfiniteQuery } from "@tanstack/react-query";
import RouteIcon from "lucide-react-native/icons/route";
import { useState } from "react";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Column } from "../../ui/layout";
import { List, PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import type { EmptyStateProps } from "../../ui/states";
import { SCREEN_PADDING } from "../../ui/theme";
import { RouteRow } from "./RouteRow";
import { routeTexts } from "./texts";
import { useNearbyRoutes } from "./useRoutes";
import { Whereabouts } from "./Whereabouts";

export function RoutesScreen({ route }: ScreenProps<"Routes">) {
  const t = useTexts(routeTexts);
  const [isOwn, setIsOwn] = useState(false);
  const lists = [
    { value: false, label: t("nearby") },
    { value: true, label: t("mine") },
  ];
  return (
    <Screen title={t("title")} layout="fixed">
      <Column style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }}>
        <Segmented options={lists} value={isOwn} onChange={setIsOwn} />
      </Column>
      {isOwn ? (
        <OwnRoutes />
      ) : (
        <Whereabouts near={route.params?.near}>
          {(place) => <NearbyRoutes near={place} />}
        </Whereabouts>
      )}
    </Screen>
  );
}

export function RoutesMenuRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={RouteIcon}
      title={useTexts(routeTexts)("title")}
      onPress={() => navigation.navigate("Routes")}
    />
  );
}

function NearbyRoutes({ near }: { near: Position }) {
  return (
    <List
      query={useNearbyRoutes(near)}
      keyOf={({ id }) => id}
      renderItem={(route) => <RouteRow route={route} />}
      empty={useNoRoutes("noneNearby")}
    />
  );
}

function OwnRoutes() {
  const routes = useInfiniteQuery(
    useApi().routes.listOwn.infiniteOptions({ ...BY_CURSOR, input: (cursor) => ({ cursor }) }),
  );
  return (
    <PagedList
      query={routes}
      keyOf={({ id }) => id}
      renderItem={(route) => <RouteRow route={route} />}
      empty={useNoRoutes("noneOfMine")}
    />
  );
}

function useNoRoutes(title: "noneNearby" | "noneOfMine"): EmptyStateProps {
  const t = useTexts(routeTexts);
  const navigation = useAppNavigation();
  const action = { label: t("openHistory"), onPress: () => navigation.navigate("History") };
  return { icon: RouteIcon, title: t(title), body: t("noneBody"), action };
}
