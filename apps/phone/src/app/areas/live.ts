import type { Area } from "./area";

export const live: Area = {};
