import type { ExportRules } from "../exportRule";

export type PlansTables = Record<never, never>;

export const plansExports: ExportRules<PlansTables> = {};
