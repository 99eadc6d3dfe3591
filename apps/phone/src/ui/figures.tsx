import { View } from "react-native";
import { Column, Row } from "./layout";
import { filledPart, progressProps } from "./progress";
import { Text, type TextVariant } from "./Text";
import { useTheme, type ColourName } from "./theme";

type StatProps = { value: string; label: string; variant?: TextVariant; isCentred?: boolean };

/** A figure over its label. Put several in a `StatRow`. */
export function Stat({ value, label, variant = "number", isCentred }: StatProps) {
  return (
    <Column gap={0} accessible aria-label={`${label}: ${value}`} style={{ flexGrow: 1 }}>
      <Text variant={variant} isCentred={isCentred} numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" isCentred={isCentred} isConfined>
        {label}
      </Text>
    </Column>
  );
}

export function StatRow({ children }: { children: React.ReactNode }) {
  return (
    <Row align="flex-start" wraps>
      {children}
    </Row>
  );
}

/** The number that leads a screen or a card, with its unit beside it. */
export function BigFigure({
  value,
  unit,
  variant = "numberHero",
}: {
  value: string;
  unit: string;
  variant?: TextVariant;
}) {
  return (
    <Row
      gap={8}
      align="baseline"
      wraps
      accessible
      aria-label={`${value} ${unit}`}
      style={{ rowGap: 0 }}
    >
      <Text variant={variant}>{value}</Text>
      <Text variant="numberSmall">{unit}</Text>
    </Row>
  );
}

export function ProgressBar({
  fraction,
  label,
  colour = "accent",
}: {
  fraction: number;
  label: string;
  colour?: ColourName;
}) {
  const { colours } = useTheme();

  return (
    <View
      {...progressProps(label, fraction)}
      style={{ borderRadius: 4, backgroundColor: colours.line }}
    >
      <View
        style={{
          width: `${filledPart(fraction) * 100}%`,
          height: 8,
          borderRadius: 4,
          backgroundColor: colours[colour],
        }}
      />
    </View>
  );
}
