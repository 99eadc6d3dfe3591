import type { ExportRules } from "../exportRule";

export type SocialTables = Record<never, never>;

export const socialExports: ExportRules<SocialTables> = {};
