export const POST_AUDIENCES = ["everyone", "followers", "friends", "group"] as const;
export type PostAudience = (typeof POST_AUDIENCES)[number];

export const EVENT_AUDIENCES = ["everyone", "friends", "group"] as const;
export type EventAudience = (typeof EVENT_AUDIENCES)[number];

export const REPORT_KINDS = [
  "profile",
  "post",
  "comment",
  "message",
  "route",
  "group",
  "event",
] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_REASONS = ["spam", "harassment", "hate", "sexual", "danger", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
