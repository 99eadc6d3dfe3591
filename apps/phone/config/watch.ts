import type { NativeNeeds } from "./nativeNeeds";

export const watchNeeds: NativeNeeds = {};
