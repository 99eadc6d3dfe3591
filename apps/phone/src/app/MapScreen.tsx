import { useFocusEffect } from "@react-navigation/native";
import { boundsAround, centreOf, type Position } from "@stomp/rules/geo";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapIcon from "lucide-react-native/icons/map";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { useSession } from "../data/hooks";
import { useLatestPlace } from "../features/activities/useActivities";
import { useLiveLayer } from "../features/live/useLiveLayer";
import { placeTexts } from "../features/places/texts";
import { useCanSearchPlaces } from "../features/places/usePlaces";
import { HereMap } from "../features/recording/HereMap";
import { useFirstFix, useLiveFix, type LiveFix } from "../features/recording/liveFix";
import { useLocationAccess } from "../features/recording/useLocation";
import { useRoutesLayer } from "../features/routes/useRoutesLayer";
import { territoryTexts } from "../features/territory/texts";
import { refetchCells } from "../features/territory/useCells";
import { TERRITORY_LAYER, useTerritoryLayer } from "../features/territory/useTerritoryLayer";
import { useTexts } from "../i18n/wording";
import { useAppNavigation } from "../navigation/navigation";
import type { TabRoutes } from "../navigation/routes/app";
import { IconButton } from "../ui/Button";
import { Column, Row } from "../ui/layout";
import { scaledBounds } from "../ui/map/camera";
import type { MapLayer, MapTabView } from "../ui/map/mapLayer";
import { MapPanel } from "../ui/map/MapPanel";
import { Pill } from "../ui/Pill";
import { FloatingBar, Screen } from "../ui/Screen";
import { EmptyState } from "../ui/states";

const VIEW_RADIUS_M = 1400;

/** Layers are hooks rather than components, so that one map stays mounted under all of them. */
function useLayers(view: MapTabView): MapLayer[] {
  return [useTerritoryLayer(view), useRoutesLayer(view), useLiveLayer(view)];
}

export function MapScreen({ route }: { route: { params?: TabRoutes["Map"] } }) {
  const session = useSession();
  const liveFix = useLiveFix();
  const firstFix = useFirstFix(liveFix);
  const latestPlace = useLatestPlace();
  const target = route.params?.centre ?? firstFix;
  const firstCentre = target ?? latestPlace;
  useFocusEffect(useCallback(() => refetchCells(session), [session]));

  return (
    <Screen layout="bare">
      {firstCentre ? (
        <LayeredMap firstCentre={firstCentre} target={target} liveFix={liveFix} />
      ) : (
        <NoPlace />
      )}
    </Screen>
  );
}

type LayeredMapProps = { firstCentre: Position; target: Position | null; liveFix: LiveFix };

function LayeredMap({ firstCentre, target, liveFix }: LayeredMapProps) {
  const [focus, show] = useState(() => boundsAround(firstCentre, VIEW_RADIUS_M));
  const [bounds, setBounds] = useState(focus);
  const [layerName, setLayerName] = useState(TERRITORY_LAYER);
  const [shownTarget, setShownTarget] = useState(target);
  if (target && target !== shownTarget) {
    setShownTarget(target);
    show(boundsAround(target, VIEW_RADIUS_M));
  }

  const view = { layerName, bounds, show };
  const layers = useLayers(view);
  const { shapes, lines, pins, panel, onPress } = layers.find(({ name }) => name === layerName)!;
  return (
    <>
      <Column fills>
        <HereMap
          liveFix={liveFix}
          isInteractive
          focus={focus}
          shapes={shapes}
          lines={lines}
          pins={pins}
          onBoundsChange={setBounds}
          onPress={onPress}
        />
      </Column>
      <FloatingBar>
        <Row gap={8} wraps fills style={styles.overMap}>
          {layers.map(({ name, label }) => (
            <Pill
              key={name}
              label={label}
              isSelected={name === layerName}
              onPress={() => setLayerName(name)}
            />
          ))}
        </Row>
        <MapControls view={view} liveFix={liveFix} />
      </FloatingBar>
      <MapPanel>{panel}</MapPanel>
    </>
  );
}

type MapControlsProps = { view: MapTabView; liveFix: LiveFix };

function MapControls({ view: { bounds, show }, liveFix }: MapControlsProps) {
  const t = useTexts(territoryTexts);
  const location = useLocationAccess();

  function locate(): void {
    const here = liveFix.getState();
    if (here) show(boundsAround(here, VIEW_RADIUS_M));
    else location.request();
  }

  return (
    <Column gap={8} style={styles.overMap}>
      <SearchButton near={centreOf(bounds)} />
      <IconButton icon={LocateFixed} label={t("locate")} onPress={locate} />
      <IconButton icon={Plus} label={t("zoomIn")} onPress={() => show(scaledBounds(bounds, 0.5))} />
      <IconButton icon={Minus} label={t("zoomOut")} onPress={() => show(scaledBounds(bounds, 2))} />
    </Column>
  );
}

function SearchButton({ near }: { near?: Position }) {
  const t = useTexts(placeTexts);
  const navigation = useAppNavigation();
  if (!useCanSearchPlaces()) return null;
  return (
    <IconButton
      icon={Search}
      label={t("search")}
      onPress={() => navigation.navigate("MapSearch", { near })}
    />
  );
}

function NoPlace() {
  const t = useTexts(territoryTexts);
  const { isGranted, request } = useLocationAccess();
  return (
    <>
      <EmptyState
        icon={MapIcon}
        title={t(isGranted ? "findingYou" : "noPlace")}
        body={t("noPlaceBody")}
        action={isGranted ? undefined : { label: t("locate"), onPress: request }}
      />
      <FloatingBar>
        <Row fills justify="flex-end">
          <SearchButton />
        </Row>
      </FloatingBar>
    </>
  );
}

const styles = StyleSheet.create({
  overMap: { pointerEvents: "box-none" },
});
