import type { ExportRules } from "../exportRule";

export type MediaTables = Record<never, never>;

export const mediaExports: ExportRules<MediaTables> = {};
