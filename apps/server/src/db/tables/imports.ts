import type { ExportRules } from "../exportRule";

export type ImportsTables = Record<never, never>;

export const importsExports: ExportRules<ImportsTables> = {};
