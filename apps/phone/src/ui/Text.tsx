import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
  type TextStyle,
  type ViewStyle,
} from "react-native";
import { useTheme, type ColourName } from "./theme";
import { useSize } from "./useSize";
import { fittingScale, readableWidth } from "./wordFit";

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
const MIN_FITTED_SCALE = 0.75;

export type TextVariant = keyof typeof VARIANTS;
export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  colour?: ColourName;
  isCentred?: boolean;
  /** For a place that cannot grow, such as a tab, a badge or an axis. It then grows as little as large text. */
  isConfined?: boolean;
};

function maxScaleOf({ variant = "body", isConfined }: TextProps): number | undefined {
  return isConfined || VARIANTS[variant].fontSize >= LARGE_FONT_SIZE ? LARGE_MAX_SCALE : undefined;
}

/** The size at the app's font setting. The phone multiplies it by the system's own. */
function useFont(props: TextProps): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = VARIANTS[props.variant ?? "body"];
  const scale = Math.min(useTheme().fontScale, maxScaleOf(props) ?? Infinity);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function useDrawnFontSize(props: TextProps): number {
  const systemScale = Math.min(useWindowDimensions().fontScale, maxScaleOf(props) ?? Infinity);
  return useFont(props).fontSize * systemScale;
}

/** Captions are muted unless given a colour. */
export function Text({
  variant = "body",
  colour,
  isCentred,
  isConfined,
  style,
  ...props
}: TextProps) {
  const { colours } = useTheme();
  const font = useFont({ variant, isConfined });
  const color = colours[colour ?? (variant === "caption" || variant === "tiny" ? "muted" : "text")];
  return (
    <NativeText
      role={variant === "title" || variant === "heading" ? "heading" : undefined}
      maxFontSizeMultiplier={maxScaleOf({ variant, isConfined })}
      style={[
        VARIANTS[variant],
        font,
        { color, flexShrink: 1 },
        isCentred && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}

/**
 * Gets smaller before it breaks a word or runs past `numberOfLines`. `adjustsFontSizeToFit` would
 * accept a broken word. Its width must come from its place: a `Column`, or `flex: 1` in a `Row`.
 */
export function FittedText({ style, ...props }: TextProps & { children: string }) {
  const [size, measure] = useSize();
  const { fontSize, lineHeight } = useFont(props);
  const scale = fittingScale(props.children, {
    fontSize: useDrawnFontSize(props),
    minFontSize: VARIANTS[props.variant ?? "body"].fontSize * MIN_FITTED_SCALE,
    width: size?.width ?? Infinity,
    maxLines: props.numberOfLines,
  });
  const font = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return <Text onLayout={measure} style={[font, style]} {...props} />;
}

/**
 * The style for a text's column in a `Row` that `wraps`. The column fills the row, and its
 * neighbours move to the next line before they squeeze its words.
 */
export function useRoomFor(text: string, variant: TextVariant): ViewStyle {
  const width = readableWidth(text, useDrawnFontSize({ variant }));
  // Yoga ignores the size of a row's only child that both grows and shrinks, so this one only grows.
  return { width, maxWidth: "100%", flexGrow: 1 };
}
