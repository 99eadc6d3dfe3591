import { MapSearchSheet } from "../../features/places/MapSearchSheet";
import { ConquestScreen } from "../../features/routes/ConquestScreen";
import { watchCourse } from "../../features/routes/following";
import { OffCourseBanner } from "../../features/routes/OffCourseBanner";
import { PublishRouteRow, PublishRouteSheet } from "../../features/routes/PublishRoute";
import { RouteScreen } from "../../features/routes/RouteScreen";
import { RoutesMenuRow, RoutesScreen } from "../../features/routes/RoutesScreen";
import type { Area } from "./area";

export const routes: Area = {
  start: watchCourse,
  screens: { Routes: RoutesScreen, Route: RouteScreen, Conquest: ConquestScreen },
  sheets: { PublishRoute: PublishRouteSheet, MapSearch: MapSearchSheet },
  slots: {
    menuProgress: RoutesMenuRow,
    activityActions: PublishRouteRow,
    runCards: OffCourseBanner,
  },
};
