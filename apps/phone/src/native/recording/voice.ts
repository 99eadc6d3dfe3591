import { requireNativeModule } from "expo";
import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { speak } from "expo-speech";
import { Platform } from "react-native";
import type { Voice } from "../../device/recording";

const iosVoice: Voice = {
  async speak(text, language) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "duckOthers",
    });
    await setIsAudioActiveAsync(true);
    await new Promise<void>((resolve) =>
      speak(text, { language, onDone: resolve, onStopped: resolve }),
    );
    await setIsAudioActiveAsync(false);
  },
};

// On Android expo-speech falls silent for good once the app has been swiped away, though the
// recording goes on. Hence modules/voice.
export const voice = Platform.OS === "android" ? requireNativeModule<Voice>("Voice") : iosVoice;
