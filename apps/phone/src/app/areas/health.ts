import { keepStepsCounted } from "../../features/health/countSteps";
import { CycleDaySheet, CycleScreen } from "../../features/health/CycleScreen";
import { EmotionsScreen, MoodSheet } from "../../features/health/EmotionsScreen";
import { HealthMenuRow, HealthScreen } from "../../features/health/HealthScreen";
import { HealthSettingsScreen } from "../../features/health/HealthSettingsScreen";
import { CaloriesScreen, StepsScreen } from "../../features/health/MovementScreens";
import { TodayRings } from "../../features/health/TodayRings";
import { TrainingLoadScreen } from "../../features/health/TrainingLoadScreen";
import { WeighInSheet } from "../../features/health/WeighInSheet";
import { WeightGoalSheet } from "../../features/health/WeightGoalSheet";
import { WeightScreen } from "../../features/health/WeightScreen";
import type { Area } from "./area";

export const health: Area = {
  start: keepStepsCounted,
  screens: {
    Health: HealthScreen,
    HealthSettings: HealthSettingsScreen,
    Weight: WeightScreen,
    Steps: StepsScreen,
    Calories: CaloriesScreen,
    TrainingLoad: TrainingLoadScreen,
    Emotions: EmotionsScreen,
    Cycle: CycleScreen,
  },
  sheets: {
    WeighIn: WeighInSheet,
    WeightGoal: WeightGoalSheet,
    Mood: MoodSheet,
    CycleDay: CycleDaySheet,
  },
  slots: { menuTraining: HealthMenuRow, homeCards: TodayRings },
};
