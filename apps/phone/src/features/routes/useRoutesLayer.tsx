import type { NearbyRoute } from "@stomp/contract/routes/schemas";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { centreOf, type Position } from "@stomp/rules/geo";
import { distanceToLinesM } from "@stomp/rules/routes/course";
import { useMemo, useState } from "react";
import type { MapContent } from "../../device/streetMap";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Section } from "../../ui/Card";
import type { MapLayer, MapTabView } from "../../ui/map/mapLayer";
import { trackLines } from "../../ui/map/trackLines";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useTheme, withOpacity, type Colours } from "../../ui/theme";
import { RouteRow } from "./RouteRow";
import { routeTexts } from "./texts";
import { useNearbyRoutes } from "./useRoutes";

const NAME = "routes";

export function useRoutesLayer({ layerName, bounds }: MapTabView): MapLayer {
  const t = useTexts(routeTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const { colours } = useTheme();
  const near = centreOf(bounds);
  const nearby = useNearbyRoutes(near, layerName === NAME);
  const routes = nearby.data;
  const [tappedId, setTappedId] = useState<string>();
  const selected = routes?.find(({ id }) => id === tappedId) ?? routes?.[0];
  const content = useMemo(
    () => routes && selected && drawRoutes(routes, selected, colours),
    [routes, selected, colours],
  );

  const seeAll = {
    label: common("seeAll"),
    onPress: () => navigation.navigate("Routes", { near }),
  };
  const panel = (
    <Loaded query={nearby}>
      {({ length: count }) => (
        <Section title={selected ? t("count", { count }) : t("noneNearby")} action={seeAll}>
          {selected ? (
            <RouteRow route={selected} padding={0} />
          ) : (
            <Text colour="muted">{t("noneBody")}</Text>
          )}
        </Section>
      )}
    </Loaded>
  );
  const onPress = (position: Position) => setTappedId(nearestIdTo(position, routes ?? []));
  return { name: NAME, label: t("title"), ...content, panel, onPress };
}

function drawRoutes(routes: NearbyRoute[], selected: NearbyRoute, colours: Colours): MapContent {
  const others = routes
    .filter((route) => route !== selected)
    .flatMap(({ id, sketch }) =>
      trackLines(id, decodeSketch(sketch), withOpacity(colours.violet, 0.7), 2.5),
    );
  const lines = decodeSketch(selected.sketch);
  return {
    lines: [...others, ...trackLines("selected", lines, colours.accent, 5)],
    pins: [{ key: "start", position: lines[0]![0]!, colour: colours.accent }],
  };
}

function nearestIdTo(position: Position, routes: NearbyRoute[]): string | undefined {
  const gaps = routes.map(({ id, sketch }) => ({
    id,
    gapM: distanceToLinesM(position, decodeSketch(sketch)),
  }));
  return gaps.sort((a, b) => a.gapM - b.gapM)[0]?.id;
}
