import { importRoutes } from "../workflows/imports/importFile";
import type { Area } from "./area";

export const imports = { handlers: {}, routes: [importRoutes] } satisfies Area;
