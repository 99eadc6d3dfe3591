import type { Area } from "./area";

export const championships: Area = {};
