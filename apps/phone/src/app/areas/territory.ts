import { cellMigrations } from "../../features/territory/cellCache";
import type { Area } from "./area";

export const territory: Area = { migrations: cellMigrations };
