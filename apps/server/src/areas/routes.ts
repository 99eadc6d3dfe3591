import { placeHandlers } from "../features/places/handlers";
import { routeHandlers } from "../features/routes/handlers";
import type { Area } from "./area";

export const routes = { handlers: { ...placeHandlers, ...routeHandlers } } satisfies Area;
