import { boundsAround, centreOf, widthDegrees, type Bounds, type Position } from "@stomp/rules/geo";
import { isPrivatePosition } from "@stomp/rules/territory/zones";
import Crosshair from "lucide-react-native/icons/crosshair";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button, IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Column } from "../../ui/layout";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { SCREEN_PADDING, useTheme } from "../../ui/theme";
import { useLatestPlace } from "../activities/useActivities";
import { PlaceSearch } from "../places/PlaceSearch";
import { HereMap } from "../recording/HereMap";
import { useFirstFix, useLiveFix, type LiveFix } from "../recording/liveFix";
import { useLocationAccess } from "../recording/useLocation";
import { territoryTexts } from "../territory/texts";
import { useActiveZones } from "../territory/zones";
import { useZoneChange } from "./useZones";
import { zoneShapes } from "./zoneShapes";
import { zoneTexts } from "./zoneTexts";

const VIEW_RADIUS_M = 1200;
const WORLD: Bounds = { west: -90, south: -40, east: 40, north: 60 };
/** In a wider view the cross covers more ground than a zone. */
const MAX_VIEW_DEGREES = 0.2;

export function AddZoneScreen({ navigation }: ScreenProps<"AddZone">) {
  const t = useTexts(zoneTexts);
  const { accent } = useTheme().colours;
  const zones = useActiveZones();
  const shapes = useMemo(() => zoneShapes(zones, accent), [zones, accent]);
  const locateLabel = useTexts(territoryTexts)("locate");
  const liveFix = useLiveFix();
  const { focus, focusOn, locate } = useFocusNearAthlete(liveFix);
  const [view, setView] = useState<Bounds | null>(null);
  const add = useZoneChange((api, position: Position) => api.account.addZone(position));

  const place = centreOf(view ?? focus);
  function action(): "zoomIn" | "hidden" | "hide" {
    if (widthDegrees(view ?? focus) > MAX_VIEW_DEGREES) return "zoomIn";
    return isPrivatePosition(place, zones) ? "hidden" : "hide";
  }

  return (
    <Screen
      title={t("add")}
      layout="fixed"
      actions={<IconButton icon={LocateFixed} label={locateLabel} onPress={locate} />}
      footer={
        <Button
          label={t(action())}
          isDisabled={action() !== "hide"}
          isBusy={add.isPending}
          onPress={() => add.mutate(place, { onSuccess: navigation.goBack })}
        />
      }
    >
      <Column fills gap={8} style={styles.content}>
        <PlaceSearch onPick={({ position }) => focusOn(position)} />
        <Card isFlush style={styles.map}>
          <HereMap
            liveFix={liveFix}
            isInteractive
            focus={focus}
            shapes={shapes}
            onBoundsChange={setView}
          />
          <Column fills align="center" justify="center" style={styles.cross}>
            <Icon icon={Crosshair} size={36} />
          </Column>
        </Card>
        <Text variant="caption">{t("aim")}</Text>
      </Column>
    </Screen>
  );
}

type Focus = { focus: Bounds; focusOn(position: Position): void; locate(): void };

/** Takes the first position that becomes known, so that a later one does not move the map. */
function useFocusNearAthlete(liveFix: LiveFix): Focus {
  const firstFix = useFirstFix(liveFix);
  const latestPlace = useLatestPlace();
  const location = useLocationAccess();
  const [focus, setFocus] = useState(WORLD);
  const focusOn = (position: Position) => setFocus(boundsAround(position, VIEW_RADIUS_M));

  function locate(): void {
    const here = liveFix.getState();
    if (here) focusOn(here);
    else location.request();
  }

  const known = firstFix ?? latestPlace;
  if (known && focus === WORLD) focusOn(known);
  return { focus, focusOn, locate };
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  map: { flex: 1 },
  cross: { pointerEvents: "none" },
});
