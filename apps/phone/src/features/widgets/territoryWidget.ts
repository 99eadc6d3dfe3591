import type { OwnTerritory } from "@stomp/contract/territory/endpoints";
import { moveBy } from "@stomp/rules/geo";
import { CELL_SIZE_M, cellAt, cellCentre, type CellKey } from "@stomp/rules/territory/grid";
import type { Session } from "../../data/session";
import type { WidgetColour, WidgetTimeline } from "../../device/watch";
import type { Wording } from "../../i18n/wording";
import { ownTerritoryTexts } from "../territory/ownTerritoryTexts";
import { lastKnownTerritory } from "../territory/useOwnTerritory";
import { blankFace } from "./blankFace";
import { LINKS } from "./links";
import { widgetTexts } from "./texts";

export const TERRITORY_TOPICS = [lastKnownTerritory.name];
/** In cells from the middle. A row of an Android widget holds at most ten views. */
const GRID_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

export async function readTerritoryWidget(
  { db }: Session,
  wording: Wording,
): Promise<WidgetTimeline> {
  const territory = await lastKnownTerritory.read(db);
  if (!territory) return { now: blankFace(wording), later: [] };

  const t = ownTerritoryTexts[wording.language];
  const now = {
    url: LINKS.territory,
    title: t("title"),
    figure: wording.format.number(territory.heldKeys.length),
    caption: t("held"),
    footer: describeFading(territory, wording),
    gauges: [],
    grid: gridOf(territory),
  };
  return { now, later: [] };
}

function describeFading({ heldKeys, fadingKeys }: OwnTerritory, { language }: Wording): string {
  const count = fadingKeys.length;
  if (count > 0) return ownTerritoryTexts[language]("fading", { count });
  return widgetTexts[language](heldKeys.length > 0 ? "nothingFades" : "noCells");
}

/** Centred on the median cell, which a few cells from a holiday cannot pull away from home. */
function gridOf({ heldKeys, fadingKeys }: OwnTerritory): WidgetColour[][] {
  const median = [...heldKeys].sort((a, b) => a - b)[Math.floor(heldKeys.length / 2)];
  if (median === undefined) return [];

  const colours = new Map<CellKey, WidgetColour>();
  for (const key of heldKeys) colours.set(key, "accent");
  for (const key of fadingKeys) colours.set(key, "orange");
  const centre = cellCentre(median);
  return GRID_OFFSETS.map((south) =>
    GRID_OFFSETS.map((east) => {
      const key = cellAt(moveBy(centre, east * CELL_SIZE_M, -south * CELL_SIZE_M));
      return colours.get(key) ?? "line";
    }),
  );
}
