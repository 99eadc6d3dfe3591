import { lastDays } from "@stomp/rules/calendar";
import type { FitnessDay } from "@stomp/rules/health/fitness";
import type { MovementDay } from "@stomp/rules/health/movement";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalQuery } from "../../data/hooks";
import { useAppNavigation } from "../../navigation/navigation";
import { useToday } from "../../ui/useNow";
import { readFitness, readMovement, readWeightSummary, type WeightSummary } from "./readHealth";

export function useWeightSummary(): UseQueryResult<WeightSummary | null> {
  const today = useToday();
  return useLocalQuery({
    key: ["weightSummary", today],
    topics: ["weight", "weightGoal"],
    read: ({ db }) => readWeightSummary(db, today),
  });
}

export function useLogWeight(): () => void {
  const navigation = useAppNavigation();
  const day = useToday();
  const kg = useWeightSummary().data?.latest.kg;
  return () =>
    navigation.navigate("WeighIn", { body: { day, kg, bodyFatPct: null, source: "manual" } });
}

/** The days up to today. */
export function useFitness(dayCount: number): UseQueryResult<FitnessDay[]> {
  const days = lastDays(dayCount, useToday());
  return useLocalQuery({
    key: ["fitness", days],
    topics: ["activity"],
    read: ({ db }) => readFitness(db, days),
    keepsLastResult: true,
  });
}

/** The days up to today. */
export function useMovement(dayCount: number): UseQueryResult<MovementDay[]> {
  const days = lastDays(dayCount, useToday());
  return useLocalQuery({
    key: ["movement", days],
    topics: ["steps", "activity", "weight"],
    read: ({ db }) => readMovement(db, days),
    keepsLastResult: true,
  });
}
