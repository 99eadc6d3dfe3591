import { placeEndpoints } from "./places";

export const routesEndpoints = { ...placeEndpoints };
