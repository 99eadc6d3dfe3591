export type PlansRoutes = {
  Plan: undefined;
  Insights: undefined;
  NewPlan: undefined;
  PlanSession: { key: string };
};
