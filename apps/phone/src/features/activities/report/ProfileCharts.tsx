import { profileOf, type ProfileSlice } from "@stomp/rules/activities/profile";
import { isRide, type Sport } from "@stomp/rules/activities/sport";
import type { PathPoint } from "@stomp/rules/recording/path";
import { useMemo } from "react";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { LineChart, type Series } from "../../../ui/charts/LineChart";
import { Text } from "../../../ui/Text";
import { reportTexts } from "./texts";

const MIN_CHART_POINTS = 3;
/** One slice spent waiting at a crossing would flatten the rest of a pace chart. */
const MIN_SHARE_OF_USUAL_SPEED = 0.4;

type Chart = Pick<Series, "colour" | "look"> & {
  label: string;
  isInverted?: boolean;
  read(slice: ProfileSlice): number | null;
  formatValue(value: number): string;
  formatTick?(value: number): string;
};

/** A chart for each reading that the track has. */
export function ProfileCharts({ path, sport }: { path: readonly PathPoint[]; sport: Sport }) {
  const format = useFormat();
  const slices = useMemo(() => profileOf(path), [path]);
  const hasDistance = slices.some(({ distanceM }) => distanceM > 0);

  return [useTempoChart(sport, slices), ...useSensorCharts()].map(
    ({ read, colour, look, ...chart }) => {
      const points = slices.flatMap((slice) => {
        const y = read(slice);
        return y === null ? [] : { x: hasDistance ? slice.distanceM : slice.movingS, y };
      });
      if (points.length < MIN_CHART_POINTS) return null;
      return (
        <Card key={chart.label} style={{ gap: 4 }}>
          <Text variant="heading">{chart.label}</Text>
          <LineChart
            {...chart}
            height={110}
            series={[{ points, colour, look }]}
            formatX={hasDistance ? format.roundDistance : format.duration}
          />
        </Card>
      );
    },
  );
}

function useTempoChart(sport: Sport, slices: ProfileSlice[]): Chart {
  const t = useTexts(reportTexts);
  const format = useFormat();
  // Pace is charted in minutes, which gives round ticks. The same division turns it back into speed.
  const convert = (value: number) => (isRide(sport) ? value : format.distanceUnitM / 60 / value);
  const slowestMps = isRide(sport) ? 0 : MIN_SHARE_OF_USUAL_SPEED * medianSpeedMps(slices);
  return {
    label: t(isRide(sport) ? "speedChart" : "pace"),
    look: "area",
    isInverted: !isRide(sport),
    read: ({ speedMps }) => (speedMps && speedMps >= slowestMps ? convert(speedMps) : null),
    formatValue: (value) => format.tempo(convert(value), sport),
    formatTick: (value) => format.tempoFigure(convert(value), sport),
  };
}

function medianSpeedMps(slices: ProfileSlice[]): number {
  const speedsMps = slices.flatMap(({ speedMps }) => speedMps ?? []).sort((a, b) => a - b);
  return speedsMps[Math.floor(speedsMps.length / 2)] ?? 0;
}

function useSensorCharts(): Chart[] {
  const t = useTexts(reportTexts);
  const format = useFormat();
  const whole = (value: number) => format.number(value);
  return [
    {
      label: t("elevation"),
      colour: "teal",
      look: "area",
      read: (slice) => slice.altitudeM,
      formatValue: format.shortDistance,
    },
    {
      label: t("heartRate"),
      colour: "danger",
      read: (slice) => slice.heartRateBpm,
      formatValue: (value) => t("bpm", { value: whole(value) }),
      formatTick: whole,
    },
    {
      label: t("cadence"),
      colour: "violet",
      read: (slice) => slice.cadence,
      formatValue: (value) => t("stepsAMinute", { value: whole(value) }),
      formatTick: whole,
    },
  ];
}
