import type { ExportRules } from "../exportRule";

export type CreditsTables = Record<never, never>;

export const creditsExports: ExportRules<CreditsTables> = {};
