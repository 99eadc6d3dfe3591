import type { Day } from "@stomp/rules/time";
import { useFormat } from "../../i18n/wording";
import { BarChart } from "../../ui/charts/BarChart";
import type { ColourName } from "../../ui/theme";

type DailyChartProps = {
  label: string;
  unit: string;
  /** Every day of a range, the oldest first. */
  days: { day: Day; value: number }[];
  goal?: number;
  colour?: ColourName;
};

/** Anyone's steps or calories by day. */
export function DailyChart({ days, unit, ...chart }: DailyChartProps) {
  const format = useFormat();
  const shortStyle = days.length <= 7 ? "weekday" : "short";
  return (
    <BarChart
      {...chart}
      height={170}
      bars={days.map(({ day, value }) => ({
        label: format.day(day),
        shortLabel: format.day(day, shortStyle),
        value,
      }))}
      formatValue={(value) => `${format.number(value)} ${unit}`}
      formatTick={format.number}
    />
  );
}
