import type { NativeNeeds } from "./nativeNeeds";

export const healthNeeds: NativeNeeds = {};
