import type { Area } from "./area";

export const notifications: Area = {};
