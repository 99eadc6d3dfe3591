import type { Area } from "./area";

export const widgets: Area = {};
