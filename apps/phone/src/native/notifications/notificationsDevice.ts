import Constants from "expo-constants";
import { modelName, osName, osVersion } from "expo-device";
import type { NotificationsDevice } from "../../device/notifications";
import { reportError, startCrashReports } from "./crashReports";
import { createNotifier } from "./notifier";

export function createNotificationsDevice(): NotificationsDevice {
  startCrashReports();
  return {
    notifier: createNotifier(),
    openSocket: (url) => new WebSocket(url),
    buildDescription: `Stomp ${Constants.expoConfig?.version}, ${modelName}, ${osName} ${osVersion}`,
    reportError,
  };
}
