import type { RecordedSport } from "@stomp/contract/recording/preferences";

export type RecordingPlan = {
  sport: RecordedSport;
  /** A line to follow, drawn on the run map. */
  guideSketch?: string[];
  /** Made with `defineAttachment`. */
  attachments?: Record<string, unknown>;
};

export type RecordingRoutes = {
  Countdown: RecordingPlan;
  Recording: undefined;
  RunSettings: { sport: RecordedSport } | undefined;
  RunMetrics: { sport: RecordedSport };
  HeartRateStrap: undefined;
  Summary: undefined;
  SummaryDetails: undefined;
  SummaryDistance: undefined;
  SummarySegments: undefined;
};
