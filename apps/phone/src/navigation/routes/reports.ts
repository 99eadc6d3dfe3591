export type ReportTopic = "training" | "body";

export type ReportsRoutes = {
  Reports: { topic: ReportTopic } | undefined;
};
