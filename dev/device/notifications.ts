import type { NotificationsDevice } from "@stomp/phone/src/device/notifications";
import { createFakeNotifier } from "./fakeNotifier";
import type { StandInTools } from "./standInTools";

export function createNotificationsStandIns(tools: StandInTools) {
  return {
    notifier: createFakeNotifier(),
    openSocket: (url: string) => new tools.WebSocket(url),
    buildDescription: "Stomp with stand-ins",
  } satisfies NotificationsDevice;
}
