import { ReportsMenuRow, ReportsScreen } from "../../features/reports/ReportsScreen";
import type { Area } from "./area";

export const reports: Area = {
  screens: { Reports: ReportsScreen },
  slots: { menuProgress: ReportsMenuRow },
};
