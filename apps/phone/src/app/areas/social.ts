import type { Area } from "./area";

export const social: Area = {};
