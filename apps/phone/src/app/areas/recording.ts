import { recorderOf } from "../../features/recording/recorder";
import { recordingMigrations } from "../../features/recording/recordingStore";
import { RunScreen } from "../../features/recording/RunScreen";
import {
  SummaryDetailsSheet,
  SummaryScreen,
  SummarySegmentsScreen,
} from "../../features/recording/SummaryScreen";
import type { Area } from "./area";

export const recording: Area = {
  migrations: recordingMigrations,
  start: (session) => recorderOf(session).restore(),
  signOut: ({ device }) => device.location.stopTracking(),
  listen({ device, auth }) {
    device.location.deliverTo(async (fixes) => {
      const session = await auth.resume();
      if (session) await recorderOf(session).addFixes(fixes);
    });
  },
  screens: { Recording: RunScreen, Summary: SummaryScreen, SummarySegments: SummarySegmentsScreen },
  sheets: { SummaryDetails: SummaryDetailsSheet },
};
