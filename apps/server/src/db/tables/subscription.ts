import type { ExportRules } from "../exportRule";

export type SubscriptionTables = Record<never, never>;

export const subscriptionExports: ExportRules<SubscriptionTables> = {};
