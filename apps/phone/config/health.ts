import type { NativeNeeds } from "./nativeNeeds";

export const healthNeeds: NativeNeeds = {
  plugins: ["@react-native-community/datetimepicker"],
  extra: { foodFactsContact: process.env.OPEN_FOOD_FACTS_CONTACT },
};
