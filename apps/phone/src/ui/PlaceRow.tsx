import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useFormat } from "../i18n/wording";
import { Column, Row } from "./layout";
import { FittedText, Text } from "./Text";
import { HIGHLIGHT_OPACITY, useTheme, withOpacity, type ColourName } from "./theme";

const PODIUM_COLOURS: ColourName[] = ["gold", "muted", "orange"];

type PlaceRowProps = {
  place: number;
  picture: ReactNode;
  name: string;
  note?: string;
  value: string;
  unit: string;
  isMine: boolean;
};

/** One line of a ranking or of standings. */
export function PlaceRow({ place, picture, name, note, value, unit, isMine }: PlaceRowProps) {
  const format = useFormat();
  const highlight = { backgroundColor: withOpacity(useTheme().colours.accent, HIGHLIGHT_OPACITY) };
  return (
    <Row accessible gap={10} style={[styles.line, isMine && highlight]}>
      <Text
        variant="numberSmall"
        isConfined
        colour={PODIUM_COLOURS[place - 1]}
        style={styles.place}
      >
        {format.number(place)}
      </Text>
      {picture}
      <Column gap={0} fills>
        <FittedText variant="strong" numberOfLines={1}>
          {name}
        </FittedText>
        {note ? <Text variant="tiny">{note}</Text> : null}
      </Column>
      <Row gap={6} align="baseline">
        <Text variant="numberSmall" isConfined>
          {value}
        </Text>
        <Text variant="caption" isConfined>
          {unit}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 16, paddingVertical: 10 },
  place: { minWidth: 24, flexShrink: 0 },
});
