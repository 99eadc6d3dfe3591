import type { Conquest } from "@stomp/contract/routes/schemas";
import type { Position } from "@stomp/rules/geo";
import { CONQUEST_RANGE_M, USUAL_CONQUEST_M } from "@stomp/rules/routes/conquest";
import { useQuery } from "@tanstack/react-query";
import Swords from "lucide-react-native/icons/swords";
import { useMemo, useState } from "react";
import { useApi } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Column } from "../../ui/layout";
import { MapPanel } from "../../ui/map/MapPanel";
import { MapView } from "../../ui/map/MapView";
import { Screen } from "../../ui/Screen";
import { Select } from "../../ui/Select";
import { EmptyState, Loaded } from "../../ui/states";
import type { Attachments } from "../recording/attachments";
import { areaShapes } from "../territory/areaShapes";
import type { Cell } from "../territory/cellCache";
import { fadingPaint, faintPaint, ownPaint, usePalette } from "../territory/paint";
import { useCells } from "../territory/useCells";
import { ConquestChoice } from "./ConquestChoice";
import { conquestTexts } from "./conquestTexts";
import { StartRouteBar } from "./StartRouteBar";
import { useCourseOnMap } from "./useCourseOnMap";
import { Whereabouts } from "./Whereabouts";

const DISTANCE_CHOICES = { km: [3, 5, 8, 10, 15, 21, 30, 50], mi: [2, 3, 5, 6, 10, 13, 20, 30] };

export function ConquestScreen({ route: { params } }: ScreenProps<"Conquest">) {
  const t = useTexts(conquestTexts);
  const { distanceUnit, distanceUnitM, roundDistance } = useFormat();
  const { min, max } = CONQUEST_RANGE_M;
  const askedM = Math.max(min, Math.min(max, params?.distanceM ?? USUAL_CONQUEST_M));
  const [distanceM, setDistanceM] = useState(askedM);
  const distances = [
    ...new Set([askedM, ...DISTANCE_CHOICES[distanceUnit].map((count) => count * distanceUnitM)]),
  ]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: roundDistance(value) }));

  return (
    <Screen
      title={t("title")}
      layout="fixed"
      actions={
        <Select
          look="pill"
          label={t("distance")}
          options={distances}
          value={distanceM}
          onChange={setDistanceM}
        />
      }
    >
      <Whereabouts near={params?.near}>
        {(near) => (
          <Suggestions
            key={distanceM}
            near={near}
            distanceM={distanceM}
            attachments={params?.attachments}
          />
        )}
      </Whereabouts>
    </Screen>
  );
}

type SuggestionsProps = { near: Position; distanceM: number; attachments?: Attachments };

function Suggestions({ attachments, ...wish }: SuggestionsProps) {
  const t = useTexts(conquestTexts);
  // A promise holds only for the map as it is now, so none is kept for later.
  const plan = useQuery(useApi().routes.planConquest.queryOptions({ input: wish, gcTime: 0 }));
  return (
    <Loaded query={plan}>
      {({ items }) =>
        items.length > 0 ? (
          <Choices conquests={items} attachments={attachments} />
        ) : (
          <EmptyState icon={Swords} title={t("none")} body={t("noneBody")} />
        )
      }
    </Loaded>
  );
}

function Choices({ conquests, attachments }: { conquests: Conquest[]; attachments?: Attachments }) {
  const t = useTexts(conquestTexts);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = conquests.find(({ source }) => source.id === chosenId) ?? conquests[0]!;
  return (
    <>
      <Column fills>
        <ConquestMap {...chosen} />
      </Column>
      <MapPanel
        footer={
          <StartRouteBar label={t("start")} sketch={chosen.sketch} attachments={attachments} />
        }
      >
        <Column gap={4} role="radiogroup">
          {conquests.map((conquest) => (
            <ConquestChoice
              key={conquest.source.id}
              conquest={conquest}
              isChosen={conquest === chosen}
              onPress={() => setChosenId(conquest.source.id)}
            />
          ))}
        </Column>
      </MapPanel>
    </>
  );
}

/** What the route would win, over a faint picture of the ground that is held now. */
function ConquestMap({ sketch, capturedKeys, savedKeys }: Conquest) {
  const palette = usePalette();
  const course = useCourseOnMap(sketch);
  const [bounds, setBounds] = useState(course.focus);
  const { cells, blockLevel } = useCells(bounds);
  const shapes = useMemo(() => {
    const keysHeldBy = (holder: Cell["owner"]) =>
      [...cells.values()].filter(({ owner }) => owner === holder).map(({ key }) => key);
    const areas = [
      { name: "rivals", keys: keysHeldBy("rival"), paint: faintPaint(palette.grey) },
      { name: "held", keys: keysHeldBy("you"), paint: faintPaint(ownPaint(palette).stroke) },
      { name: "saved", keys: savedKeys, paint: fadingPaint(palette), isOwn: true },
      { name: "captured", keys: capturedKeys, paint: ownPaint(palette), isOwn: true },
    ];
    return areaShapes(areas, blockLevel);
  }, [cells, blockLevel, capturedKeys, savedKeys, palette]);
  return <MapView isInteractive {...course} shapes={shapes} onBoundsChange={setBounds} />;
}
