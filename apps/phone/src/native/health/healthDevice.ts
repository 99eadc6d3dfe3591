import Constants from "expo-constants";
import type { HealthDevice } from "../../device/health";
import { buildSetting } from "../base/buildSetting";
import { BarcodeCamera } from "./BarcodeCamera";
import { DayAndTimePicker, DayPicker, TimePicker } from "./pickers";

export function createHealthDevice(): HealthDevice {
  const contact = buildSetting("foodFactsContact") ?? buildSetting("serverUrl") ?? "development";
  return {
    DayPicker,
    TimePicker,
    DayAndTimePicker,
    BarcodeCamera,
    loadFoodTable: async () => (await import("../../../assets/foods.data.json")).default.foods,
    foodFacts: {
      serverUrl: "https://world.openfoodfacts.org",
      userAgent: `Stomp/${Constants.expoConfig?.version} (${contact})`,
      fetch: (url, init) => fetch(url, init),
    },
  };
}
