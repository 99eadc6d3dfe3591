import type { Area } from "./area";

export const credits: Area = {};
