export type ImportsRoutes = {
  Integrations: undefined;
  FileImports: undefined;
  ArchiveImport: { id: string };
  ExportHelp: undefined;
};
