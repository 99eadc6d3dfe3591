import type { NotificationsDevice } from "@stomp/phone/src/device/notifications";
import { createFakeNotifier } from "./fakeNotifier";
import type { StandInTools } from "./standInTools";

export function createNotificationsStandIns(tools: StandInTools) {
  const reportedErrors: unknown[] = [];
  const standIns = {
    notifier: createFakeNotifier(),
    openSocket: (url: string) => new tools.WebSocket(url),
    buildDescription: "Stomp with stand-ins",
    reportError: (error: unknown) => void reportedErrors.push(error),
  } satisfies NotificationsDevice;
  return { ...standIns, reportedErrors };
}
