export type RecordingRoutes = {
  Recording: undefined;
  Summary: undefined;
  SummaryDetails: undefined;
  SummarySegments: undefined;
};
