import type { ExportRules } from "../exportRule";

export type ProfessionalsTables = Record<never, never>;

export const professionalsExports: ExportRules<ProfessionalsTables> = {};
