import { boundsAround, type Position } from "@stomp/rules/geo";
import { useMemo } from "react";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { GridMap } from "../../ui/map/GridMap";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { ownTerritoryTexts } from "./ownTerritoryTexts";
import { useTerritoryShapes } from "./useCells";
import { useOwnTerritory } from "./useOwnTerritory";

export const STRIP_HEIGHT = 128;
const HALF_HEIGHT_M = 800;
const HALF_WIDTH_M = 2600;

/** A wide, low picture of the territory around a place. It opens My territory. */
export function TerritoryStrip({ centre }: { centre: Position }) {
  const t = useTexts(ownTerritoryTexts);
  const navigation = useAppNavigation();
  const { shapes } = useTerritoryShapes(boundsAround(centre, HALF_WIDTH_M));
  const focus = useMemo(() => boundsAround(centre, HALF_HEIGHT_M), [centre]);
  return (
    <Touchable
      label={t("title")}
      onPress={() => navigation.navigate("Territory")}
      style={{ height: STRIP_HEIGHT }}
    >
      <GridMap focus={focus} shapes={shapes} />
    </Touchable>
  );
}

/** "48 cells · 6 fading this week". */
export function TerritoryTally() {
  const t = useTexts(ownTerritoryTexts);
  const territory = useOwnTerritory().data;
  if (!territory) return null;
  const fadingCount = territory.fadingKeys.length;
  return (
    <Text variant="caption">
      <Text variant="label">{t("cells", { count: territory.heldKeys.length })}</Text>
      {fadingCount > 0 && ` · ${t("fading", { count: fadingCount })}`}
    </Text>
  );
}
