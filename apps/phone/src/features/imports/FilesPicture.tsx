import Svg, { G, Path, Rect, Text } from "react-native-svg";
import { NUMBER_FONT } from "../../ui/Text";
import { useTheme } from "../../ui/theme";

const SHEETS = [
  {
    name: "GPX",
    colour: "blue",
    transform: "translate(24 24) rotate(-10)",
    track: "M14 46 24 20 38 34 54 14",
  },
  {
    name: "TCX",
    colour: "orange",
    transform: "translate(149 12) rotate(10)",
    track: "M14 18H34V32H54V46H22",
  },
  {
    name: "FIT",
    colour: "accent",
    transform: "translate(86 6)",
    track: "M16 44V26L30 14 52 20V36L36 48Z",
  },
] as const;

/** Three files fanned out, each with a track on it. */
export function FilesPicture() {
  const { colours } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={108} viewBox="0 0 240 112">
      {SHEETS.map(({ name, colour, transform, track }) => (
        <G key={name} transform={transform}>
          <Rect
            width={68}
            height={84}
            rx={12}
            fill={colours.background}
            stroke={colours.line}
            strokeWidth={2}
          />
          <Path
            d={track}
            fill="none"
            stroke={colours[colour]}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Text
            x={34}
            y={73}
            textAnchor="middle"
            fontFamily={NUMBER_FONT}
            fontSize={18}
            fill={colours.text}
          >
            {name}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
