import type { ExportRules } from "../exportRule";

export type StoreTables = Record<never, never>;

export const storeExports: ExportRules<StoreTables> = {};
