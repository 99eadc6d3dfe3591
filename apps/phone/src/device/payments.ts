export type PaymentsDevice = Record<never, never>;
