import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { useTheme, type ColourName } from "./theme";

export const NUMBER_FONT = "BarlowCondensed-Bold";

const number = { fontFamily: NUMBER_FONT, fontVariant: ["tabular-nums"] } satisfies TextStyle;

const VARIANTS = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 11, lineHeight: 14 },
  numberSmall: { ...number, fontSize: 22, lineHeight: 26 },
  number: { ...number, fontSize: 28, lineHeight: 32 },
  numberLarge: { ...number, fontSize: 44, lineHeight: 50 },
  numberHero: { ...number, fontSize: 56, lineHeight: 62 },
  numberGiant: { ...number, fontSize: 104, lineHeight: 110 },
} satisfies Record<string, TextStyle>;

/** Text from this size on is large already, so it grows less than the rest. */
const LARGE_FONT_SIZE = 28;
const LARGE_MAX_SCALE = 1.15;

export type TextVariant = keyof typeof VARIANTS;
export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  colour?: ColourName;
  isCentred?: boolean;
  /** For a place that cannot grow, such as a tab, a badge or an axis. It then grows as little as large text. */
  isConfined?: boolean;
};

/** Captions are muted unless given a colour. */
export function Text({
  variant = "body",
  colour,
  isCentred,
  isConfined,
  style,
  ...props
}: TextProps) {
  const { colours, fontScale } = useTheme();
  const { fontSize, lineHeight } = VARIANTS[variant];
  const growsLess = isConfined || fontSize >= LARGE_FONT_SIZE;
  const scale = growsLess ? Math.min(fontScale, LARGE_MAX_SCALE) : fontScale;
  const color = colours[colour ?? (variant === "caption" || variant === "tiny" ? "muted" : "text")];
  return (
    <NativeText
      role={variant === "title" || variant === "heading" ? "heading" : undefined}
      maxFontSizeMultiplier={growsLess ? LARGE_MAX_SCALE : undefined}
      style={[
        VARIANTS[variant],
        { color, flexShrink: 1, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        isCentred && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
