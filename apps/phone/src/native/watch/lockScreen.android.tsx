import {
  AndroidOngoingNotification,
  requestAndroidNotificationPermission,
  stopAndroidOngoingNotification,
  upsertAndroidOngoingNotification,
} from "@use-voltra/android-client";
import { AndroidImportance, setNotificationChannelAsync } from "expo-notifications";
import { AppState } from "react-native";
import type { LockScreen } from "../../device/watch";

const NOTIFICATION_ID = "recording";
const CHANNEL_ID = "recording";
/** Made by expo-notifications' plugin. The app's own icon would be a blank shape in the status bar. */
const STATUS_BAR_ICON = "notification_icon";

let isPrepared = false;

export const lockScreen: LockScreen = {
  async show({ url, title, time, countsFromMs, distance, tempo, cells }) {
    if (!isPrepared) await prepare();
    const isCounting = countsFromMs !== null;
    await upsertAndroidOngoingNotification(
      <AndroidOngoingNotification.BigText
        title={isCounting ? title : `${title} · ${time}`}
        text={[distance, tempo, cells].join(" · ")}
        chronometer={isCounting}
        when={countsFromMs ?? undefined}
      />,
      {
        notificationId: NOTIFICATION_ID,
        channelId: CHANNEL_ID,
        smallIcon: STATUS_BAR_ICON,
        deepLinkUrl: url,
        requestPromotedOngoing: true,
      },
    );
  },

  async hide() {
    await stopAndroidOngoingNotification(NOTIFICATION_ID);
  },
};

async function prepare(): Promise<void> {
  // Many phones keep a channel of low importance off the lock screen.
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: "Stomp Live",
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  isPrepared = true;
  if (AppState.currentState === "active") await requestAndroidNotificationPermission();
}
