import type { Gathering, LiveMap, NamedRunner } from "@stomp/contract/live/schemas";
import { boundsOf, type Bounds } from "@stomp/rules/geo";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import type { MapLayer } from "../../ui/map/mapLayer";
import { Loaded, shownData, type QueryLike } from "../../ui/states";
import { useTheme } from "../../ui/theme";
import { drawRun, drawRunners, nearestRunner, VIEW_MARGIN_M, viewAround } from "./liveDrawing";
import { RunnersPanel } from "./RunnersPanel";
import { useLiveMap } from "./useLiveMap";
import { useLiveRun } from "./useLiveRun";

type LiveView = Omit<MapLayer, "name" | "label"> & { map: QueryLike<LiveMap>; count: number };
type Frame = { isOn: boolean; show(bounds: Bounds): void };

/** What a live map draws and says. Only the selected runner's track is fetched and followed. */
export function useLiveView(gathering: Gathering | null, { isOn, show }: Frame): LiveView {
  const { colours } = useTheme();
  const map = useLiveMap(gathering);
  const { runners = [], anonymous = [] } = shownData(map) ?? {};
  const [tappedId, setTappedId] = useState<string>();
  const firstFriend = gathering ? undefined : runners[0];
  const selected = runners.find(({ activityId }) => activityId === tappedId) ?? firstFriend;
  const run = shownData(useLiveRun(isOn ? selected?.activityId : undefined));
  const watched = useMemo(() => drawRun(run, colours), [run, colours]);

  const positions = [...anonymous, ...runners.map(({ position }) => position)];
  const hasRunners = positions.length > 0;
  const showEveryone = useEffectEvent(() => show(boundsOf(positions, 2 * VIEW_MARGIN_M)!));
  useEffect(() => {
    if (isOn && hasRunners) showEveryone();
  }, [isOn, hasRunners]);

  function goTo({ activityId, position }: NamedRunner): void {
    setTappedId(activityId);
    show(viewAround(position));
  }

  const others = run ? runners.filter((runner) => runner !== selected) : runners;
  return {
    map,
    count: positions.length,
    lines: watched.lines,
    pins: [...drawRunners({ runners: others, anonymous }, colours), ...watched.pins],
    onPress: (position) => setTappedId(nearestRunner(runners, position)?.activityId),
    panel: (
      <Loaded query={map}>
        {(liveMap) => (
          <RunnersPanel
            map={liveMap}
            isOfFriends={!gathering}
            selected={selected}
            run={run}
            onSelect={goTo}
          />
        )}
      </Loaded>
    ),
  };
}
