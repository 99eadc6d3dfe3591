import type { RoutesServices } from "@stomp/server/services/routes/routesServices";
import type { CreateStandIns } from "./standIn";

export const createRoutesStandIns: CreateStandIns<RoutesServices> = () => ({});
