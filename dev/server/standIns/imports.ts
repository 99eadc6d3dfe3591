import type { ImportsServices } from "@stomp/server/services/imports/importsServices";
import type { CreateStandIns } from "./standIn";

export const createImportsStandIns: CreateStandIns<ImportsServices> = () => ({});
