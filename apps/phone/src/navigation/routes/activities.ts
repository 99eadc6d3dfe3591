export type ActivitiesRoutes = {
  History: undefined;
  Activity: { id: string };
  ActivityDetails: { id: string };
  ActivitySegments: { id: string };
};
