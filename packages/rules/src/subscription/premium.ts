/** The one list of what an expired subscription locks. Everything else stays open. */
export const PREMIUM_FEATURES = ["plans", "championships", "reports"] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
