import type { ExportRules } from "../exportRule";

export type SupportTables = Record<never, never>;

export const supportExports: ExportRules<SupportTables> = {};
