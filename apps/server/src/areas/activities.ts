import { activityReadHandlers, activityRoutes } from "../features/activities/handlers";
import { activityWriteHandlers } from "../workflows/activities/handlers";
import type { Area } from "./area";

export const activities = {
  handlers: { ...activityReadHandlers, ...activityWriteHandlers },
  routes: [activityRoutes],
} satisfies Area;
