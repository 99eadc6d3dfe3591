import type { Area } from "./area";

export const watch: Area = {};
