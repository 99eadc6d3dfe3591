export const CATEGORIES = ["activities", "weight", "food", "steps"] as const;
export type Category = (typeof CATEGORIES)[number];

/** How far back a professional sees each chart. The food diary is read a day at a time, for any day. */
export const SHARED_DAYS = { activities: 90, weight: 365, steps: 30 };
export type ChartedCategory = keyof typeof SHARED_DAYS;

/** These belong to no category, and are shared one entry at a time. */
export const ENTRY_KINDS = ["mood", "cycleDay"] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];
