export type ProgressTables = {
  progress: { userId: string; xp: number };
};
