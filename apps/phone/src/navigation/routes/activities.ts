import type { Sport } from "@stomp/rules/activities/sport";

export type ActivitiesRoutes = {
  History: undefined;
  Activity: { id: string };
  ActivityDetails: { id: string };
  ActivitySegments: { id: string };
  ActivityShare: { id: string };
  Records: undefined;
  RecordHistory: { sport: Sport; distanceM: number };
  Shoes: undefined;
  Shoe: { id: string };
  NewShoe: undefined;
  BodyData: undefined;
};
