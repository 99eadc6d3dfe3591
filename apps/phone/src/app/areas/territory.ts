import { cellMigrations, forgetFadedCells } from "../../features/territory/cellCache";
import { lossNotification } from "../../features/territory/lossNotification";
import { TerritoryScreen } from "../../features/territory/TerritoryScreen";
import type { Area } from "./area";

export const territory: Area = {
  migrations: cellMigrations,
  start: forgetFadedCells,
  screens: { Territory: TerritoryScreen },
  notifications: [lossNotification],
};
