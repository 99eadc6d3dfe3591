import type { Area } from "./area";

export const health: Area = {};
