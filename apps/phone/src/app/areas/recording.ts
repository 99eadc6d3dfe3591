import { startCues } from "../../features/recording/cues";
import { recorderOf } from "../../features/recording/recorder";
import { recordingMigrations } from "../../features/recording/recordingStore";
import { CountdownScreen } from "../../features/recording/run/CountdownScreen";
import { RunScreen } from "../../features/recording/run/RunScreen";
import { RunMetricsScreen } from "../../features/recording/settings/RunMetricsScreen";
import {
  RunSettingsMenuRow,
  RunSettingsScreen,
} from "../../features/recording/settings/RunSettingsScreen";
import { StrapScreen } from "../../features/recording/settings/StrapScreen";
import { strapLinkOf } from "../../features/recording/strapLink";
import {
  SummaryDetailsSheet,
  SummaryDistanceSheet,
  SummarySegmentsScreen,
} from "../../features/recording/SummaryEditors";
import { SummaryScreen } from "../../features/recording/SummaryScreen";
import type { Area } from "./area";

export const recording: Area = {
  migrations: recordingMigrations,
  async start(session) {
    await strapLinkOf(session).restore();
    await recorderOf(session).restore();
    const stopCues = startCues(session);
    return () => {
      stopCues();
      recorderOf(session).stopListening();
    };
  },
  signOut: ({ device }) => device.location.stopTracking(),
  listen({ device, auth }) {
    device.location.deliverTo(async (fixes) => {
      const session = await auth.resume();
      if (session) await recorderOf(session).addFixes(fixes);
    });
  },
  screens: {
    Countdown: CountdownScreen,
    Recording: RunScreen,
    RunSettings: RunSettingsScreen,
    RunMetrics: RunMetricsScreen,
    HeartRateStrap: StrapScreen,
    Summary: SummaryScreen,
    SummarySegments: SummarySegmentsScreen,
  },
  sheets: { SummaryDetails: SummaryDetailsSheet, SummaryDistance: SummaryDistanceSheet },
  slots: { menuGear: RunSettingsMenuRow },
};
