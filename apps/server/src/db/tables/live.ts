import type { ExportRules } from "../exportRule";

export type LiveTables = Record<never, never>;

export const liveExports: ExportRules<LiveTables> = {};
