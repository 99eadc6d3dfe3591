import type { NativeNeeds } from "./nativeNeeds";

export const paymentsNeeds: NativeNeeds = { plugins: ["expo-iap"] };
