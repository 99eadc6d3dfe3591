import type { NativeNeeds } from "./nativeNeeds";

export const mediaNeeds: NativeNeeds = {};
