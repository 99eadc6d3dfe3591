import { Rect } from "react-native-svg";
import { Text } from "../Text";
import { useTheme, type ColourName } from "../theme";
import { ChartFrame, type ChartProps } from "./ChartFrame";

const BAR_SHARE_OF_BAND = 0.7;
const MAX_BAR_WIDTH = 32;
export const MAX_NAMED_BARS = 12;

type Bar = {
  /** Said before its value. */
  label: string;
  /** Written under the bar. Of more than twelve bars only the first and the last get theirs. */
  shortLabel?: string;
  value: number;
  colour?: ColourName;
};

type BarChartProps = ChartProps & { bars: readonly Bar[]; colour?: ColourName };

export function BarChart({ bars, colour = "accent", ...chart }: BarChartProps) {
  const { colours } = useTheme();
  const highest = Math.max(chart.goal ?? 0, ...bars.map(({ value }) => value));
  const positionOf = (index: number) => (index + 0.5) / bars.length;
  const stops = bars.map(({ label, value }, index) => ({
    position: positionOf(index),
    describe: () => `${label}: ${chart.formatValue(value)}`,
  }));
  const namesAll = bars.length <= MAX_NAMED_BARS;
  const footer = (namesAll ? bars : [bars[0]!, bars.at(-1)!]).map((bar, index) => (
    <Text
      key={index}
      variant="tiny"
      isCentred
      isConfined
      numberOfLines={2}
      style={namesAll && { flex: 1 }}
    >
      {bar.shortLabel ?? bar.label}
    </Text>
  ));

  return (
    <ChartFrame {...chart} domain={[0, highest || 1]} stops={stops} footer={footer}>
      {(x, y) => {
        const width = Math.min(MAX_BAR_WIDTH, ((x(1) - x(0)) / bars.length) * BAR_SHARE_OF_BAND);
        return bars.map((bar, index) => (
          <Rect
            key={index}
            x={x(positionOf(index)) - width / 2}
            y={y(bar.value)}
            width={width}
            height={y(0) - y(bar.value)}
            rx={Math.min(6, width / 3)}
            fill={colours[bar.colour ?? colour]}
          />
        ));
      }}
    </ChartFrame>
  );
}
