import { boundsAround, centreOf, type Position } from "@stomp/rules/geo";
import { emptyCell } from "@stomp/rules/territory/cellView";
import { CELL_SIZE_M, cellAt, spanInCells, type CellKey } from "@stomp/rules/territory/grid";
import { useState } from "react";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Column, Row } from "../../ui/layout";
import type { MapLayer, MapTabView } from "../../ui/map/mapLayer";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { CellDetails } from "./CellDetails";
import { selectionShape } from "./cellShapes";
import { ConquestButton } from "./ConquestButton";
import { ownTerritoryTexts } from "./ownTerritoryTexts";
import { usePalette } from "./paint";
import { TerritoryTally } from "./TerritoryStrip";
import { territoryTexts } from "./texts";
import { useTerritoryShapes } from "./useCells";

export const TERRITORY_LAYER = "territory";
/** A tap on a block leaves a radius of this much of the view's longer side. */
const TAP_ZOOM_FRACTION = 0.05;
/** The height of a cell's details, kept without them too, so that a tap does not shift the map. */
const DETAILS_HEIGHT = 86;

export function useTerritoryLayer({ bounds, show }: MapTabView): MapLayer {
  const t = useTexts(territoryTexts);
  const palette = usePalette();
  const { cells, shapes, blockLevel, isStale } = useTerritoryShapes(bounds);
  const [tappedKey, setTappedKey] = useState<CellKey | null>(null);
  const selectedKey = blockLevel === null ? tappedKey : null;

  function onPress(position: Position): void {
    if (blockLevel === null) setTappedKey(cellAt(position) === tappedKey ? null : cellAt(position));
    else show(boundsAround(position, spanInCells(bounds) * CELL_SIZE_M * TAP_ZOOM_FRACTION));
  }

  const panel = (
    <>
      <Column justify="center" style={{ minHeight: DETAILS_HEIGHT }}>
        {selectedKey === null ? (
          <Overview hint={t(blockLevel === null ? "tapCell" : "tapBlock")} />
        ) : (
          <CellDetails cell={cells.get(selectedKey) ?? emptyCell(selectedKey)} />
        )}
      </Column>
      {isStale ? (
        <Text variant="caption" colour="orange">
          {t("cachedCells")}
        </Text>
      ) : (
        <ConquestButton near={centreOf(bounds)} />
      )}
    </>
  );
  return {
    name: TERRITORY_LAYER,
    label: t("territory"),
    shapes: selectedKey === null ? shapes : [...shapes, selectionShape(selectedKey, palette)],
    panel,
    onPress,
  };
}

function Overview({ hint }: { hint: string }) {
  const t = useTexts(ownTerritoryTexts);
  const navigation = useAppNavigation();
  return (
    <Row>
      <Column gap={4} fills>
        <Text variant="heading">{t("title")}</Text>
        <TerritoryTally />
        <Text variant="caption">{hint}</Text>
      </Column>
      <Pill
        label={t("open")}
        spokenLabel={`${t("open")}: ${t("title")}`}
        onPress={() => navigation.navigate("Territory")}
      />
    </Row>
  );
}
