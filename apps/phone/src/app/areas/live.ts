import { LiveFriends } from "../../features/live/LiveFriends";
import { LiveMapScreen, LiveRunScreen } from "../../features/live/LiveScreens";
import { liveSenderOf, SHARE_END } from "../../features/live/liveSender";
import { friendIsLiveView } from "../../features/live/notifications";
import { ShareLiveSheet } from "../../features/live/ShareLiveSheet";
import { EventMapRow, ShareLiveControl } from "../../features/live/slotParts";
import type { Area } from "./area";

export const live: Area = {
  start: (session) => liveSenderOf(session).restore(),
  senders: { [SHARE_END]: ({ api }, { id }) => api.live.stop({ id }) },
  screens: { LiveRun: LiveRunScreen, LiveMap: LiveMapScreen },
  sheets: { ShareLive: ShareLiveSheet },
  slots: { runControls: ShareLiveControl, feedHeader: LiveFriends, eventActions: EventMapRow },
  notifications: [friendIsLiveView],
};
