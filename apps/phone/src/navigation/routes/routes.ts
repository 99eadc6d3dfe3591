import type { Position } from "@stomp/rules/geo";
import type { RecordingPlan } from "./recording";

export type RoutesRoutes = {
  Routes: { near: Position } | undefined;
  Route: { id: string };
  PublishRoute: { activityId: string; name: string };
  /** The attachments are handed on to the recording that it starts. */
  Conquest:
    { distanceM?: number; near?: Position; attachments?: RecordingPlan["attachments"] } | undefined;
  MapSearch: { near?: Position };
};
