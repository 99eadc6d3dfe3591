import type { NativeNeeds } from "./nativeNeeds";

export const importsNeeds: NativeNeeds = {};
