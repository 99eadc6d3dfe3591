import type { Area } from "./area";

export const professionals: Area = {};
