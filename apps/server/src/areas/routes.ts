import { placeHandlers } from "../features/places/handlers";
import type { Area } from "./area";

export const routes = { handlers: placeHandlers } satisfies Area;
