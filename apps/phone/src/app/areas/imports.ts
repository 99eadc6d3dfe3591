import { ArchiveImportScreen } from "../../features/imports/ArchiveImportScreen";
import { ExportHelpSheet } from "../../features/imports/ExportHelpSheet";
import { FileImportsScreen } from "../../features/imports/FileImportsScreen";
import { healthMigrations } from "../../features/imports/healthLink";
import { HealthStoreNotice } from "../../features/imports/HealthStoreNotice";
import { startHealthSync } from "../../features/imports/healthSync";
import { IntegrationsMenuRow, IntegrationsScreen } from "../../features/imports/IntegrationsScreen";
import { OpenedFiles } from "../../features/imports/OpenedFiles";
import type { Area } from "./area";

export const imports: Area = {
  migrations: healthMigrations,
  start: startHealthSync,
  screens: {
    Integrations: IntegrationsScreen,
    FileImports: FileImportsScreen,
    ArchiveImport: ArchiveImportScreen,
  },
  sheets: { ExportHelp: ExportHelpSheet },
  slots: { homeNotices: HealthStoreNotice, menuGear: IntegrationsMenuRow, overlay: OpenedFiles },
};
