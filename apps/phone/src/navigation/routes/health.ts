import type { CycleDay, MoodEntry, WeighIn } from "@stomp/contract/health/schemas";
import type { WeightGoal } from "@stomp/rules/health/weightGoal";

// A sheet starts from `body`, and adds an entry unless it is given the id of one.
export type HealthRoutes = {
  Health: undefined;
  HealthSettings: undefined;
  Weight: undefined;
  WeighIn: { id?: string; body: Partial<WeighIn> };
  WeightGoal: { currentKg: number; goal: WeightGoal | null };
  Steps: undefined;
  Calories: undefined;
  TrainingLoad: undefined;
  Emotions: undefined;
  Mood: { id?: string; body: MoodEntry };
  Cycle: undefined;
  CycleDay: { id?: string; body: CycleDay };
};
