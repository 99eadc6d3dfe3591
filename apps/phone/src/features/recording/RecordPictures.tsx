import { useIsFocused } from "@react-navigation/native";
import { boundsAround } from "@stomp/rules/geo";
import { cellAt, cellCentre, type CellKey } from "@stomp/rules/territory/grid";
import { useMemo, type ReactNode } from "react";
import { useStore } from "zustand";
import { useTexts } from "../../i18n/wording";
import { Column } from "../../ui/layout";
import { LoopPicture } from "../../ui/map/LoopPicture";
import { Text } from "../../ui/Text";
import { SCREEN_PADDING } from "../../ui/theme";
import { useLatestPlace } from "../activities/useActivities";
import { useTerritoryShapes } from "../territory/useCells";
import { HereMap } from "./HereMap";
import type { LiveFix } from "./liveFix";
import { RunMap } from "./run/RunMap";
import { recordingTexts } from "./texts";
import { TreadmillPicture } from "./TreadmillPicture";
import { useLocationAccess } from "./useLocation";
import { useRecording } from "./useRecording";

const VIEW_RADIUS_M = 800;
/** Fetched before the start, so that a run without signal still knows its rivals. */
const CACHED_RADIUS_M = 4000;

export function OutdoorPicture({ liveFix }: { liveFix: LiveFix }) {
  const recording = useRecording();
  const isFocused = useIsFocused();
  if (!recording) return <Surroundings liveFix={liveFix} />;
  // The tab stays mounted under the run screen, where a second map would only cost battery.
  return isFocused && <RunMap recording={recording} />;
}

export function IndoorPicture() {
  const t = useTexts(recordingTexts);
  if (useRecording()) return <TreadmillPicture />;
  return (
    <Introduction body={t("carryPhone")}>
      <TreadmillPicture />
    </Introduction>
  );
}

/** The cells around the athlete or their latest track, or else a drawing. */
function Surroundings({ liveFix }: { liveFix: LiveFix }) {
  const t = useTexts(recordingTexts);
  const latestPlace = useLatestPlace();
  const cellKey = useStore(liveFix, (fix) => {
    const position = fix ?? latestPlace;
    return position && cellAt(position);
  });
  if (cellKey !== null) return <NearbyMap liveFix={liveFix} cellKey={cellKey} />;
  return (
    <Introduction body={t("readyBody")}>
      <LoopPicture />
    </Introduction>
  );
}

function NearbyMap({ liveFix, cellKey }: { liveFix: LiveFix; cellKey: CellKey }) {
  const focus = useMemo(() => boundsAround(cellCentre(cellKey), VIEW_RADIUS_M), [cellKey]);
  const { shapes } = useTerritoryShapes(boundsAround(cellCentre(cellKey), CACHED_RADIUS_M));
  return <HereMap liveFix={liveFix} focus={focus} shapes={shapes} />;
}

/** The words make way for a warning about location, which leaves a small phone no room for them. */
function Introduction({ body, children }: { body: string; children: ReactNode }) {
  const t = useTexts(recordingTexts);
  const { access } = useLocationAccess();
  return (
    <Column fills>
      <Column fills aria-hidden>
        {children}
      </Column>
      {(access === "undecided" || access === "always") && (
        <Column gap={4} style={{ paddingHorizontal: SCREEN_PADDING }}>
          <Text variant="heading" isCentred>
            {t("ready")}
          </Text>
          <Text variant="caption" isCentred>
            {body}
          </Text>
        </Column>
      )}
    </Column>
  );
}
