export type ProfessionalsTables = Record<never, never>;
