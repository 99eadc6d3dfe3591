import type { NativeNeeds } from "./nativeNeeds";

export const authNeeds: NativeNeeds = {};
