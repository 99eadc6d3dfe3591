import { recordsChannel } from "@stomp/contract/sync/channels";
import type { Session } from "../data/session";
import type { Unsubscribe } from "../device/base";
import { realtimeOf } from "./realtime";

/** Opens the session's socket, and syncs whenever the server has changed the athlete's records. */
export function startRealtime(session: Session): Unsubscribe {
  const realtime = realtimeOf(session);
  const { run } = session.sync;
  realtime.subscribe(recordsChannel, session.userId, { onEvent: run, catchUp: run });
  return realtime.start();
}
