import { notificationsChannel } from "@stomp/contract/notifications/channels";
import { useSession } from "../data/hooks";
import { useChannel } from "./useChannel";

/** For a screen whose data has no channel of its own, but changes along with a notification. */
export function useOnNotice(refresh: () => Promise<unknown>): void {
  useChannel(notificationsChannel, useSession().userId, { onEvent: refresh, catchUp: refresh });
}
