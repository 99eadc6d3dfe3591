import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { useTheme, type ColourName } from "./theme";

export type IconSource = LucideIcon;

type IconProps = { icon: IconSource; colour?: ColourName; size?: number };

export function Icon({ icon: Source, colour = "text", size = 20 }: IconProps) {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Source color={colours[colour]} size={size} />
    </View>
  );
}

/** An icon on a disc, to lead a row or an empty state. */
export function IconDisc({ size = 40, ...props }: IconProps) {
  const backgroundColor = useTheme().colours.line;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor,
      }}
    >
      <Icon size={size / 2} {...props} />
    </View>
  );
}
