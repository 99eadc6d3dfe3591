import type { Activity } from "@stomp/contract/activities/schemas";

/** `before` is null for a new activity, and `after` for a deleted one. */
export type ActivityChange = {
  userId: string;
  before: Activity | null;
  after: Activity | null;
  nowMs: number;
};
