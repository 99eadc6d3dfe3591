import type { Gathering } from "@stomp/contract/live/schemas";

export type LiveRoutes = {
  ShareLive: undefined;
  LiveRun: { activityId: string };
  LiveMap: Gathering;
};
