import type { Area } from "./area";

export const store: Area = {};
