import type { WeighIn } from "@stomp/contract/health/schemas";
import type { TrendPoint } from "@stomp/rules/health/weightTrend";
import { utcDay } from "@stomp/rules/time";
import { useFormat, useTexts } from "../../i18n/wording";
import { LineChart } from "../../ui/charts/LineChart";
import { useDayName } from "../../ui/DayPager";
import { weightTexts } from "./weightTexts";

/** Anyone's weigh-ins as dots under their trend. The points come from `weightTrend`. */
export function WeightChart({ points, height }: { points: TrendPoint[]; height?: number }) {
  const t = useTexts(weightTexts);
  const format = useFormat();
  const dayName = useDayName();
  const pointsOf = (measure: "kg" | "trendKg") =>
    points.map((point) => ({ x: Date.parse(point.day), y: point[measure] / format.weightUnitKg }));
  return (
    <LineChart
      label={t("weight")}
      height={height}
      minSpan={2}
      series={[
        { points: pointsOf("kg"), look: "dots", colour: "grey" },
        { points: pointsOf("trendKg"), name: t("trend") },
      ]}
      formatX={(atMs) => dayName(utcDay(atMs), "withYear")}
      formatValue={(weight) => format.weight(weight * format.weightUnitKg)}
      formatTick={(weight) => format.number(weight, 1)}
    />
  );
}

export function BodyFatChart({ weighIns }: { weighIns: WeighIn[] }) {
  const format = useFormat();
  const dayName = useDayName();
  const points = weighIns
    .flatMap(({ day, bodyFatPct }) =>
      bodyFatPct === null ? [] : { x: Date.parse(day), y: bodyFatPct },
    )
    .sort((a, b) => a.x - b.x);
  return (
    <LineChart
      label={useTexts(weightTexts)("bodyFat")}
      height={100}
      minSpan={2}
      series={[{ points, colour: "violet" }]}
      formatX={(atMs) => dayName(utcDay(atMs), "withYear")}
      formatValue={(percent) => `${format.number(percent, 1)}%`}
    />
  );
}
