import type { Source, Sport } from "../activities/sport";
import type { ActivityStatus } from "../activities/summary";
import { deadlineMs, type Window } from "./championship";

export const VERDICTS = [
  "counted",
  "outsideWindow",
  "otherSport",
  "manual",
  "uploadedLate",
  "flagged",
  "rejected",
] as const;
export type Verdict = (typeof VERDICTS)[number];

type Upload = Window & {
  sport: Sport;
  source: Source;
  status: ActivityStatus;
  uploadedAtMs: number;
};

/** Whether an activity counts in a championship, or else the first reason why not. */
export function verdictOf(activity: Upload, terms: Window & { sports: readonly Sport[] }): Verdict {
  if (activity.startAtMs < terms.startAtMs || activity.endAtMs > terms.endAtMs)
    return "outsideWindow";
  if (!terms.sports.includes(activity.sport)) return "otherSport";
  if (activity.source === "manual") return "manual";
  if (activity.uploadedAtMs > deadlineMs(terms)) return "uploadedLate";
  return activity.status === "saved" ? "counted" : activity.status;
}
