export type ProgressRoutes = {
  Progress: undefined;
  Streak: undefined;
  Missions: undefined;
  Achievements: undefined;
  Skins: undefined;
  XpHistory: undefined;
};
