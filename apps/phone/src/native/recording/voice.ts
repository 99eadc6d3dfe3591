import { requireNativeModule } from "expo";
import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { speak } from "expo-speech";
import { Platform } from "react-native";
import type { Voice } from "../../device/recording";

/** Turns other apps' sound down and up again. */
type AudioFocus = { take(): Promise<void>; release(): Promise<void> };

const iosAudioFocus: AudioFocus = {
  async take() {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "duckOthers",
    });
    await setIsAudioActiveAsync(true);
  },
  release: () => setIsAudioActiveAsync(false),
};

// On Android expo-audio takes the focus only for its own players, hence modules/audio-focus.
const audioFocus =
  Platform.OS === "android" ? requireNativeModule<AudioFocus>("AudioFocus") : iosAudioFocus;

export const voice: Voice = {
  async speak(text, localeTag) {
    // On Android the library takes "pt-BR" for an unknown language and falls back to the phone's.
    const language = Platform.OS === "android" ? localeTag.split("-")[0] : localeTag;
    await audioFocus.take();
    await new Promise<void>((resolve, reject) =>
      speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject }),
    ).finally(() => audioFocus.release());
  },
};
