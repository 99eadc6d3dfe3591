import type { Position } from "@stomp/rules/geo";
import { cellAt, cellBounds } from "@stomp/rules/territory/grid";
import { memo } from "react";
import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";
import type { MapContent } from "../../device/streetMap";
import { NUMBER_FONT } from "../Text";
import { useTheme } from "../theme";
import { pointOf, type Camera } from "./camera";

const MIN_GRID_SPACING_POINTS = 12;

/** Shapes, lines and pins on the blank grid. */
export function GridDrawing({ camera, shapes, lines, pins }: MapContent & { camera: Camera }) {
  const { colours } = useTheme();
  return (
    <Svg width={camera.width} height={camera.height}>
      <Ground camera={camera} shapes={shapes} lines={lines} />
      {pins?.map(({ key, position, colour, label }) => {
        const { x, y } = pointOf(camera, position);
        return (
          <G key={key}>
            <Circle cx={x} cy={y} r={8} fill={colour} stroke="white" strokeWidth={3} />
            {label ? (
              <SvgText
                x={x}
                y={y - 15}
                fill={colours.text}
                fontFamily={NUMBER_FONT}
                fontSize={15}
                textAnchor="middle"
              >
                {label}
              </SvgText>
            ) : null}
          </G>
        );
      })}
    </Svg>
  );
}

type GroundProps = Omit<MapContent, "pins"> & { camera: Camera };

/** A pin that follows an athlete moves each second, while all this stays. */
const Ground = memo(function Ground({ camera, shapes, lines }: GroundProps) {
  const { colours } = useTheme();
  const pathOf = (positions: Position[]) =>
    positions
      .map((position, index) => {
        const { x, y } = pointOf(camera, position);
        return `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`;
      })
      .join("");

  return (
    <>
      <Rect width={camera.width} height={camera.height} fill={colours.map} />
      <Path d={gridPath(camera)} stroke={colours.text} strokeOpacity={0.06} />
      {shapes?.map(({ key, ring, holes, fill, stroke, strokeWidth = 1.5, isDashed }) => (
        <Path
          key={key}
          d={[ring, ...holes].map((each) => `${pathOf(each)}Z`).join("")}
          fill={fill}
          fillRule="evenodd"
          stroke={stroke}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
          strokeDasharray={isDashed ? "4 4" : undefined}
        />
      ))}
      {lines?.map(({ key, points, colour, width }) => (
        <Path
          key={key}
          d={pathOf(points)}
          fill="none"
          stroke={colour}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
});

/** The cells' borders, or every second, fourth and so on where they would crowd. */
function gridPath(camera: Camera): string {
  const { west, south, east, north } = cellBounds(cellAt(camera.centre));
  const topLeft = pointOf(camera, { lat: north, lon: west });
  const bottomRight = pointOf(camera, { lat: south, lon: east });
  const [cellWidth, cellHeight] = [bottomRight.x - topLeft.x, bottomRight.y - topLeft.y];
  const stride = 2 ** Math.max(0, Math.ceil(Math.log2(MIN_GRID_SPACING_POINTS / cellHeight)));
  const [stepX, stepY] = [cellWidth * stride, cellHeight * stride];

  let path = "";
  for (let x = topLeft.x % stepX; x < camera.width; x += stepX)
    path += `M${x.toFixed(1)} 0V${camera.height}`;
  for (let y = topLeft.y % stepY; y < camera.height; y += stepY)
    path += `M0 ${y.toFixed(1)}H${camera.width}`;
  return path;
}
