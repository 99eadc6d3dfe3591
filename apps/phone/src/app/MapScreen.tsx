import { boundsAround, type Bounds, type Position } from "@stomp/rules/geo";
import { emptyCell } from "@stomp/rules/territory/cellView";
import { cellAt, type CellKey } from "@stomp/rules/territory/grid";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapIcon from "lucide-react-native/icons/map";
import { useMemo, useState } from "react";
import { useLatestPlace } from "../features/activities/useActivities";
import { useCurrentFix, useLocationAccess } from "../features/recording/useLocation";
import { CellSheet } from "../features/territory/CellSheet";
import { cellShapes, selectionShape } from "../features/territory/cellShapes";
import { territoryTexts } from "../features/territory/texts";
import { useCells } from "../features/territory/useCells";
import { useTexts } from "../i18n/wording";
import type { TabRoutes } from "../navigation/routes/app";
import { IconButton } from "../ui/Button";
import { Column } from "../ui/layout";
import { MapView } from "../ui/map/MapView";
import { Pill } from "../ui/Pill";
import { FloatingBar, Screen } from "../ui/Screen";
import { EmptyState } from "../ui/states";
import { useTheme } from "../ui/theme";

const VIEW_RADIUS_M = 1400;

export function MapScreen({ route }: { route: { params?: TabRoutes["Map"] } }) {
  const t = useTexts(territoryTexts);
  const location = useLocationAccess();
  const here = useCurrentFix();
  const latestPlace = useLatestPlace();
  const centre = route.params?.centre ?? here ?? latestPlace;

  return (
    <Screen layout="bare">
      {centre ? (
        <TerritoryMap
          key={JSON.stringify(route.params)}
          firstCentre={centre}
          here={here}
          onLocate={location.request}
        />
      ) : (
        <EmptyState
          icon={MapIcon}
          title={t(location.isGranted ? "findingYou" : "noPlace")}
          body={t("noPlaceBody")}
          action={
            location.isGranted ? undefined : { label: t("locate"), onPress: location.request }
          }
        />
      )}
    </Screen>
  );
}

function TerritoryMap({
  firstCentre,
  here,
  onLocate,
}: {
  firstCentre: Position;
  here: Position | null;
  onLocate(): void;
}) {
  const t = useTexts(territoryTexts);
  const { colours } = useTheme();
  const [focus, setFocus] = useState(() => boundsAround(firstCentre, VIEW_RADIUS_M));
  const [bounds, setBounds] = useState<Bounds>(focus);
  const [selectedKey, setSelectedKey] = useState<CellKey | null>(null);
  const { cells, isStale } = useCells(bounds);
  const shapes = useMemo(() => cellShapes(cells.values(), colours), [cells, colours]);

  return (
    <>
      <Column fills>
        <MapView
          isInteractive
          focus={focus}
          shapes={selectedKey === null ? shapes : [...shapes, selectionShape(selectedKey, colours)]}
          pins={here ? [{ key: "here", position: here, colour: colours.blue }] : []}
          onBoundsChange={setBounds}
          onPress={(position) => setSelectedKey(cellAt(position))}
        />
      </Column>
      <FloatingBar>
        <Pill isStrong={!isStale} label={t(isStale ? "cachedCells" : "territory")} />
        <IconButton
          icon={LocateFixed}
          label={t("locate")}
          onPress={() => (here ? setFocus(boundsAround(here, VIEW_RADIUS_M)) : onLocate())}
        />
      </FloatingBar>
      {selectedKey !== null && (
        <CellSheet
          cell={cells.get(selectedKey) ?? emptyCell(selectedKey)}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </>
  );
}
