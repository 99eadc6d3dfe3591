import type { Position } from "@stomp/rules/geo";

export type RoutesRoutes = {
  Routes: { near: Position } | undefined;
  Route: { id: string };
  PublishRoute: { activityId: string; name: string };
  Conquest: { distanceM?: number; near?: Position } | undefined;
  MapSearch: { near?: Position };
};
