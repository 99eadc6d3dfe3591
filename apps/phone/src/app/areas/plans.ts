import type { Area } from "./area";

export const plans: Area = {};
