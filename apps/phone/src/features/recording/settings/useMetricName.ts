import type { RecordedSport, RunMetric } from "@stomp/contract/recording/preferences";
import { isRide } from "@stomp/rules/activities/sport";
import { useTexts } from "../../../i18n/wording";
import { metricNames, speedNames } from "./texts";

/** A tempo is a pace on foot and a speed on a ride. */
export function useMetricName(sport: RecordedSport): (metric: RunMetric) => string {
  const [metricName, speedName] = [useTexts(metricNames), useTexts(speedNames)];
  return (metric) => {
    const isTempo = metric === "averageTempo" || metric === "currentTempo" || metric === "lapTempo";
    return isTempo && isRide(sport) ? speedName(metric) : metricName(metric);
  };
}
