import { useIsFocused } from "@react-navigation/native";
import { liveChannel } from "@stomp/contract/live/channels";
import type { LiveRun, SharedPoint } from "@stomp/contract/live/schemas";
import { WATCH_RENEWAL_MS } from "@stomp/rules/live/timing";
import { SECOND_MS } from "@stomp/rules/time";
import { focusManager, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { refusalCodeOf } from "../../data/failure";
import { useSession } from "../../data/hooks";
import type { Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import { realtimeOf } from "../../realtime/realtime";

/** A runner who is out of sight may come out of a private zone again. */
const LOOK_AGAIN_MS = 15 * SECOND_MS;

/** `serverAheadMs` turns this phone's time into that of the points. */
export type WatchedRun = LiveRun & { serverAheadMs: number };

/** Watches a run while the screen is in front. Its data is null while the runner is out of sight. */
export function useLiveRun(activityId: string | undefined): UseQueryResult<WatchedRun | null> {
  const session = useSession();
  const isFocused = useIsFocused();
  const run = useQuery({
    queryKey: keyOf(activityId),
    queryFn: activityId ? () => fetchRest(session, activityId) : skipToken,
    enabled: isFocused,
    refetchInterval: ({ state }) => !state.data && LOOK_AGAIN_MS,
    gcTime: 0,
  });
  const isInSight = Boolean(run.data);
  useEffect(() => {
    if (activityId && isFocused && isInSight) return followRun(session, activityId);
  }, [session, activityId, isFocused, isInSight]);
  return run;
}

function followRun(session: Session, activityId: string): Unsubscribe {
  const { queryClient } = session;
  const queryKey = keyOf(activityId);
  const catchUp = () => queryClient.invalidateQueries({ queryKey });

  function onEvent(point: SharedPoint): void {
    const run = queryClient.getQueryData<WatchedRun>(queryKey);
    const isNext = run && point.sequence === lastSequenceOf(run) + 1;
    if (isNext && !queryClient.isFetching({ queryKey }))
      queryClient.setQueryData(queryKey, { ...run, points: [...run.points, point] });
    else void catchUp();
  }
  const onRefused = () => queryClient.setQueryData(queryKey, null);
  // Each point would restart the query's own interval, so the watch is renewed on one of its own.
  const renewal = setInterval(() => focusManager.isFocused() && catchUp(), WATCH_RENEWAL_MS);
  const unsubscribe = realtimeOf(session).subscribe(liveChannel, activityId, {
    onEvent,
    catchUp,
    onRefused,
  });
  return () => {
    clearInterval(renewal);
    unsubscribe();
  };
}

/** Asks only for the points that the phone lacks. */
async function fetchRest(
  { api, device, queryClient }: Session,
  id: string,
): Promise<WatchedRun | null> {
  const known = queryClient.getQueryData<WatchedRun | null>(keyOf(id));
  try {
    const rest = await api.live.watch({ id, afterSequence: known ? lastSequenceOf(known) : 0 });
    const points = [...(known?.points ?? []), ...rest.points];
    return { ...rest, points, serverAheadMs: rest.nowMs - device.clock.nowMs() };
  } catch (error) {
    if (refusalCodeOf(error) === "NOT_FOUND") return null;
    throw error;
  }
}

function lastSequenceOf({ points }: WatchedRun): number {
  return points.at(-1)?.sequence ?? 0;
}

function keyOf(activityId: string | undefined): unknown[] {
  return ["liveRun", activityId];
}
