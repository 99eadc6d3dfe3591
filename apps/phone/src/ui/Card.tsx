import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Column, Row } from "./layout";
import { IsOnCardContext } from "./surface";
import { Text } from "./Text";
import { CARD_RADIUS, useTheme } from "./theme";
import { Touchable } from "./Touchable";

type CardProps = {
  children: ReactNode;
  /** Without padding or gaps, for rows and pictures that reach its edges. */
  isFlush?: boolean;
  /** A card that can be pressed must hold no other control. */
  onPress?(): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, isFlush, onPress, label, style }: CardProps) {
  const backgroundColor = useTheme().colours.card;
  const cardStyle = [
    { backgroundColor, borderRadius: CARD_RADIUS, overflow: "hidden" } as const,
    !isFlush && { padding: 16, gap: 12 },
    style,
  ];
  return (
    <IsOnCardContext value>
      {onPress ? (
        <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={cardStyle}>{children}</View>
      )}
    </IsOnCardContext>
  );
}

export type Action = { label: string; onPress(): void };

/** A heading over its content, with at most one quiet action. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action;
  children: ReactNode;
}) {
  return (
    <Column gap={8}>
      <Row justify="space-between" style={{ minHeight: 28 }}>
        <Text variant="heading">{title}</Text>
        {action && (
          <Touchable
            label={`${action.label}: ${title}`}
            onPress={() => action.onPress()}
            style={{ marginVertical: -8, alignItems: "flex-end" }}
          >
            <Text variant="caption">{action.label}</Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}
