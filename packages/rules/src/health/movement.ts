import { isOnFoot, type Sport } from "../activities/sport";
import { daysOf, type DayRange } from "../calendar";
import { groupBy, sumOf } from "../lists";
import type { Day } from "../time";
import { stepsByDay, type StepCount } from "./steps";

const WALKING_KCAL_PER_KG_KM = 0.5;
const WALKING_STEP_M = 0.75;

type MovingActivity = {
  day: Day;
  sport: Sport;
  distanceM: number;
  movingS: number;
  avgCadence: number | null;
  calories: number;
};

export type MovementDay = { day: Day; steps: number; activeKcal: number };

/** Active calories are the activities' own, and those of the steps taken outside them. */
export function movementByDay(
  logged: { stepCounts: StepCount[]; activities: MovingActivity[]; weightKg: number },
  range: DayRange,
): MovementDay[] {
  const stepsOn = stepsByDay(logged.stepCounts);
  const activitiesOn = groupBy(logged.activities, ({ day }) => day);
  const kcalPerStep = (WALKING_STEP_M / 1000) * WALKING_KCAL_PER_KG_KM * logged.weightKg;
  return daysOf(range).map((day) => {
    const steps = stepsOn.get(day) ?? 0;
    const activities = activitiesOn.get(day) ?? [];
    const otherSteps = Math.max(0, steps - sumOf(activities, stepsOf));
    return {
      day,
      steps,
      activeKcal: Math.round(
        sumOf(activities, ({ calories }) => calories) + otherSteps * kcalPerStep,
      ),
    };
  });
}

function stepsOf({ sport, distanceM, movingS, avgCadence }: MovingActivity): number {
  if (!isOnFoot(sport)) return 0;
  return avgCadence ? (avgCadence * movingS) / 60 : distanceM / WALKING_STEP_M;
}
