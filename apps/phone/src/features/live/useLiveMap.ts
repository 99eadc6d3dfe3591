import { useIsFocused } from "@react-navigation/native";
import { mapChannels } from "@stomp/contract/live/channels";
import type { Gathering, LiveMap } from "@stomp/contract/live/schemas";
import { MAP_REFRESH_MS } from "@stomp/rules/live/timing";
import { MINUTE_MS } from "@stomp/rules/time";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useSession } from "../../data/hooks";
import { realtimeOf } from "../../realtime/realtime";

/** Everyone on a gathering's map, or else the athlete's friends: one subscription and one request for all. */
export function useLiveMap(gathering: Gathering | null): UseQueryResult<LiveMap> {
  const session = useSession();
  const isFocused = useIsFocused();
  const { kind, id } = gathering ?? ({ kind: "friends", id: session.userId } as const);
  const { live } = session.api;
  const map = useQuery({
    queryKey: ["liveMap", kind, id],
    queryFn: () => (kind === "friends" ? live.getFriendsMap() : live.getMap({ kind, id })),
    enabled: isFocused,
    // Nothing announces a share that expires.
    refetchInterval: MINUTE_MS,
  });

  const { refetch } = map;
  useEffect(() => {
    if (!isFocused) return;
    let hasChanged = false;
    const timer = setInterval(() => {
      if (hasChanged) void refetch({ cancelRefetch: false });
      hasChanged = false;
    }, MAP_REFRESH_MS);
    const listener = { onEvent: () => (hasChanged = true), catchUp: () => refetch() };
    const unsubscribe = realtimeOf(session).subscribe(mapChannels[kind], id, listener);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [session, kind, id, isFocused, refetch]);
  return map;
}
