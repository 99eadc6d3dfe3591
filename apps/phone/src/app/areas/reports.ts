import { reportMigrations } from "../../features/reports/readReport";
import { ReportsMenuRow, ReportsScreen } from "../../features/reports/ReportsScreen";
import type { Area } from "./area";

export const reports: Area = {
  migrations: reportMigrations,
  screens: { Reports: ReportsScreen },
  slots: { menuTraining: ReportsMenuRow },
};
