import type { NativeNeeds } from "./nativeNeeds";

export const notificationsNeeds: NativeNeeds = { plugins: ["expo-notifications"] };
