import type { Channel } from "@stomp/contract/realtime/channel";
import { useEffect, useEffectEvent } from "react";
import { useSession } from "../data/hooks";
import { realtimeOf, type ChannelListener } from "./realtime";

/** Listens for as long as the component is mounted. */
export function useChannel<Event>(
  channel: Channel<Event>,
  key: string,
  listener: ChannelListener<Event>,
): void {
  const session = useSession();
  const onEvent = useEffectEvent(listener.onEvent);
  const catchUp = useEffectEvent(listener.catchUp);
  const onRefused = useEffectEvent(listener.onRefused ?? listener.catchUp);
  useEffect(
    () => realtimeOf(session).subscribe(channel, key, { onEvent, catchUp, onRefused }),
    [session, channel, key],
  );
}
