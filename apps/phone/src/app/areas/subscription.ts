import type { Area } from "./area";

export const subscription: Area = {};
