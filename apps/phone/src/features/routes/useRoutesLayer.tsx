import type { NearbyRoute } from "@stomp/contract/routes/schemas";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { boundsOf, centreOf, type Bounds, type Position } from "@stomp/rules/geo";
import { distanceToLinesM } from "@stomp/rules/routes/course";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import type { MapContent } from "../../device/streetMap";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Section } from "../../ui/Card";
import { scaledBounds } from "../../ui/map/camera";
import type { MapLayer, MapTabView } from "../../ui/map/mapLayer";
import { trackLines } from "../../ui/map/trackLines";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useTheme, withOpacity, type Colours } from "../../ui/theme";
import { RouteRow } from "./RouteRow";
import { routeTexts } from "./texts";
import { useNearbyRoutes } from "./useRoutes";

const NAME = "routes";
/** Keeps a framed route clear of the controls that float over the map. */
const VIEW_SCALE = 1.6;

export function useRoutesLayer({ layerName, bounds, show }: MapTabView): MapLayer {
  const t = useTexts(routeTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const { colours } = useTheme();
  const near = centreOf(bounds);
  const isOn = layerName === NAME;
  const nearby = useNearbyRoutes(near, isOn);
  const routes = nearby.data;
  const [selected, choose] = useSelectedRoute(nearby, { isOn, show });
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
  const onPress = (position: Position) => choose(nearestIdTo(position, routes ?? []));
  return { name: NAME, label: t("title"), ...content, panel, onPress };
}

/**
 * The map moves to the nearest route when the layer comes on, and then to each chosen one. A route
 * that is selected only because the athlete moved the map leaves it where it is.
 */
function useSelectedRoute(
  { data: routes, isPlaceholderData }: UseQueryResult<NearbyRoute[]>,
  { isOn, show }: Pick<MapTabView, "show"> & { isOn: boolean },
): [NearbyRoute | undefined, (id: string | undefined) => void] {
  const [chosenId, choose] = useState<string>();
  const selected = routes?.find(({ id }) => id === chosenId) ?? routes?.[0];
  if (isOn && selected && !chosenId && !isPlaceholderData) choose(selected.id);
  if (!isOn && chosenId) choose(undefined);

  const showSelected = useEffectEvent(() => selected && show(viewOf(selected)));
  useEffect(() => {
    if (chosenId) showSelected();
  }, [chosenId]);
  return [selected, choose];
}

function viewOf({ sketch }: NearbyRoute): Bounds {
  return scaledBounds(boundsOf(decodeSketch(sketch).flat())!, VIEW_SCALE);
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
