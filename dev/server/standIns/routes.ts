import type { RoutesServices } from "@stomp/server/services/routes/routesServices";
import { createFakeGeocoder } from "./fakeGeocoder";
import type { CreateStandIns } from "./standIn";

export const createRoutesStandIns: CreateStandIns<RoutesServices> = () => ({
  geocoder: createFakeGeocoder(),
});
