import type { Area } from "./area";

export const support: Area = {};
