import type { Area } from "./area";

export const progress: Area = {};
