import type { Area } from "./area";

export const payments: Area = {};
