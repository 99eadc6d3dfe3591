import { groupBy } from "@stomp/rules/lists";
import { scaleLinear } from "d3-scale";
import { area, curveMonotoneX, line } from "d3-shape";
import { Path } from "react-native-svg";
import { Text } from "../Text";
import { useTheme, type ColourName } from "../theme";
import { ChartFrame, type ChartProps } from "./ChartFrame";

export type Series = {
  /** In the order of x. */
  points: readonly { x: number; y: number }[];
  /** Said before its value, where a chart has several series. */
  name?: string;
  colour?: ColourName;
  look?: "line" | "area" | "dots";
};

type LineChartProps = ChartProps & {
  series: readonly Series[];
  formatX(x: number): string;
  /** Puts low values at the top, as for pace. */
  isInverted?: boolean;
  /** The least that the axis covers, so that a tiny change does not look like a leap. */
  minSpan?: number;
};

/** Draws nothing while it has no points. */
export function LineChart({ series, formatX, isInverted, minSpan = 0, ...chart }: LineChartProps) {
  const points = series.flatMap(({ name, points }) => points.map((point) => ({ ...point, name })));
  if (points.length === 0) return null;

  const columns = [...groupBy(points, ({ x }) => x)].sort(([a], [b]) => a - b);
  const [firstX, lastX] = [columns[0]![0], columns.at(-1)![0]];
  const positionOf = scaleLinear([firstX, lastX], [0, 1]);
  const values = points.map(({ y }) => y).concat(chart.goal ?? []);
  const [low, high] = spanOf(values, minSpan);
  const textOf = ({ name = "", y }: (typeof points)[number]) =>
    `${name} ${chart.formatValue(y)}`.trim();
  const stops = columns.map(([x, column]) => ({
    position: positionOf(x),
    describe: () => `${formatX(x)}: ${column.map(textOf).join(", ")}`,
  }));

  return (
    <ChartFrame
      {...chart}
      domain={isInverted ? [high, low] : [low, high]}
      stops={stops}
      footer={[...new Set([firstX, lastX])].map((x) => (
        <Text key={x} variant="tiny" isCentred isConfined style={firstX === lastX && { flex: 1 }}>
          {formatX(x)}
        </Text>
      ))}
    >
      {(x, y) =>
        series.map(({ points, colour, look }, index) => (
          <SeriesPath
            key={index}
            colour={colour}
            look={look}
            pixels={points.map((point) => [x(positionOf(point.x)), y(point.y)])}
            floor={y.range()[0]!}
          />
        ))
      }
    </ChartFrame>
  );
}

function spanOf(values: number[], minSpan: number): [number, number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, minSpan - (high - low)) / 2;
  return [low - margin, high + margin];
}

type SeriesPathProps = Pick<Series, "colour" | "look"> & {
  pixels: [number, number][];
  floor: number;
};

function SeriesPath({ colour = "accent", look = "line", pixels, floor }: SeriesPathProps) {
  const tint = useTheme().colours[colour];
  const pen = { stroke: tint, fill: "none", strokeLinecap: "round" } as const;
  if (pixels.length === 0) return null;
  if (look === "dots" || pixels.length === 1) {
    // One path of round-capped specks is a single native view, however many dots there are.
    return <Path {...pen} strokeWidth={6} d={pixels.map(([x, y]) => `M${x},${y}h0.01`).join("")} />;
  }
  return (
    <>
      {look === "area" && (
        <Path d={area().y0(floor).curve(curveMonotoneX)(pixels)!} fill={tint} opacity={0.18} />
      )}
      <Path {...pen} strokeWidth={2.5} d={line().curve(curveMonotoneX)(pixels)!} />
    </>
  );
}
