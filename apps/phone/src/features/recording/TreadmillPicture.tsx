import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useScreenInsets } from "../../ui/Screen";
import { useTheme } from "../../ui/theme";

/** A runner on a treadmill. It fills its parent, below the status bar. */
export function TreadmillPicture() {
  const { accent, line, muted } = useTheme().colours;
  const { top } = useScreenInsets();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { top }]}>
      <Svg width="100%" height="100%" viewBox="-30 -10 300 200">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M196 160 208 72M170 92H204" stroke={line} strokeWidth={9} />
          <Path d="M196 74 222 58" stroke={muted} strokeWidth={11} />
          <Path d="M34 62H62M22 80H52M36 98H58" stroke={line} strokeWidth={5} />
          <Path
            d="M122 50 108 96M122 52 138 74 158 62M120 52 96 56 84 76M108 96 134 114 128 146M108 96 96 124 66 124"
            stroke={accent}
            strokeWidth={11}
          />
        </G>
        <Circle cx={130} cy={26} r={13} fill={accent} />
        <Rect x={22} y={154} width={192} height={18} rx={9} fill={line} />
        <Circle cx={32} cy={163} r={4} fill={muted} />
        <Circle cx={204} cy={163} r={4} fill={muted} />
      </Svg>
    </View>
  );
}
