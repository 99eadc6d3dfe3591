import { requireNativeModule } from "expo";
import { Pedometer } from "expo-sensors";
import { Platform } from "react-native";
import type { StepAccess, StepCounter } from "../../device/recording";

/** Ours, in modules/step-counter: Expo's pedometer has no history on Android. */
type AndroidStepCounter = { countSteps(fromMs: number, toMs: number): Promise<number> };

export const stepCounter: StepCounter = {
  readAccess,

  async requestAccess() {
    if (await Pedometer.isAvailableAsync()) await Pedometer.requestPermissionsAsync();
    return readAccess();
  },

  async countSteps(fromMs, toMs) {
    if ((await readAccess()) !== "granted") return null;
    if (toMs <= fromMs) return 0;
    if (Platform.OS === "android") {
      return requireNativeModule<AndroidStepCounter>("StepCounter").countSteps(fromMs, toMs);
    }
    return (await Pedometer.getStepCountAsync(new Date(fromMs), new Date(toMs))).steps;
  },
};

async function readAccess(): Promise<StepAccess> {
  if (!(await Pedometer.isAvailableAsync())) return "unavailable";
  const { granted, status } = await Pedometer.getPermissionsAsync();
  if (granted) return "granted";
  return status === Pedometer.PermissionStatus.UNDETERMINED ? "undecided" : "denied";
}
