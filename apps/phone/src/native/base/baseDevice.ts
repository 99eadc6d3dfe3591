import NetInfo from "@react-native-community/netinfo";
import { isTimeZone } from "@stomp/rules/time";
import { randomUUID } from "expo-crypto";
import * as ExpoHaptics from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import * as ExpoSecureStore from "expo-secure-store";
import { Alert, AppState, Linking, Platform } from "react-native";
import type {
  BaseDevice,
  Dialogs,
  Haptics,
  PhoneLocale,
  SecureStore,
  Signal,
} from "../../device/base";
import { buildSetting } from "./buildSetting";
import { openDatabase } from "./database";
import { StreetMap } from "./StreetMap";

// The recorder must be able to start on a locked phone, where the default level refuses reads.
// A backup must not carry this phone's sign-in to another.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const secureStore: SecureStore = {
  read: (key) => ExpoSecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  write: (key, value) => ExpoSecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  remove: (key) => ExpoSecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const connectivity: Signal = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};

const foreground: Signal = {
  subscribe(listener) {
    listener(AppState.currentState === "active");
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};

const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) =>
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? "destructive" : "default",
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      ),
    ),
};

const { ImpactFeedbackStyle, NotificationFeedbackType } = ExpoHaptics;
// Android's motors are harsher.
const TAP_STYLE =
  Platform.OS === "android" ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium;
const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

const haptics: Haptics = {
  play(kind) {
    if (kind === "tap") void ExpoHaptics.impactAsync(TAP_STYLE);
    else void ExpoHaptics.notificationAsync(NOTIFICATION_TYPES[kind]);
  },
};

function readLocale(): PhoneLocale {
  const locales = getLocales();
  const system = locales[0].measurementSystem;
  const { timeZone } = getCalendars()[0];
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    // Android can name a bare offset, such as "GMT+05:30", for which every date formatter would throw.
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : "UTC",
    usesMiles: system === "us" || system === "uk",
    usesPounds: system === "us",
  };
}

export function createBaseDevice(serverUrl: string): BaseDevice {
  // Only our own server matters, so NetInfo need not probe a third party's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const hasStreetMap = Platform.OS === "ios" || buildSetting("androidGoogleMapsApiKey") !== null;
  return {
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    clock: { nowMs: Date.now },
    newId: randomUUID,
    openDatabase,
    secureStore,
    connectivity,
    foreground,
    readLocale,
    dialogs,
    haptics,
    openSystemSettings: () => Linking.openSettings(),
    openWebPage: (url) => Linking.openURL(url),
    legalDocuments: (["privacyPolicy", "terms"] as const).flatMap((name) => {
      const url = buildSetting(`${name}Url`);
      return url ? { name, open: () => Linking.openURL(url) } : [];
    }),
    StreetMap: hasStreetMap ? StreetMap : null,
  };
}
