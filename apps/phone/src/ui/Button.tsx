import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon, type IconSource } from "./Icon";
import { useMapShadow, useRaisedColour } from "./surface";
import { Text } from "./Text";
import { TOUCH_SIZE, useTheme, type ColourName } from "./theme";
import { Touchable } from "./Touchable";

const CONTENT_COLOURS = {
  primary: "onAccent",
  secondary: "text",
  danger: "danger",
  plain: "accent",
} satisfies Record<string, ColourName>;
type ButtonVariant = keyof typeof CONTENT_COLOURS;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconSource;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Its share of a row's width. */
  flex?: number;
};

function useButtonColours(variant: ButtonVariant) {
  const { colours } = useTheme();
  const raised = useRaisedColour();
  const grounds = {
    primary: colours.accent,
    secondary: raised,
    danger: raised,
    plain: "transparent",
  };
  return { backgroundColor: grounds[variant], content: CONTENT_COLOURS[variant] };
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy,
  isDisabled,
  flex,
}: ButtonProps) {
  const { colours } = useTheme();
  const { backgroundColor, content } = useButtonColours(variant);
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor, flex }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colours[content]} />
      ) : (
        icon && <Icon icon={icon} colour={content} />
      )}
      <Text variant="strong" colour={content} isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, "label" | "onPress" | "variant" | "isDisabled"> & {
  icon: IconSource;
  size?: number;
  /** A number of unread things. Say it in the label too. */
  count?: number;
  onLongPress?(): void;
};

export function IconButton({
  label,
  icon,
  onPress,
  onLongPress,
  variant = "secondary",
  size = TOUCH_SIZE,
  count = 0,
  isDisabled,
}: IconButtonProps) {
  const { backgroundColor, content } = useButtonColours(variant);
  const boxShadow = useMapShadow();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: "center",
  } as const;
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[shape, { backgroundColor, boxShadow }]}
    >
      <Icon
        icon={icon}
        colour={variant === "plain" ? "text" : content}
        size={Math.max(21, size * 0.42)}
      />
      <View style={styles.corner}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

export function CountBadge({ count }: { count: number }) {
  const backgroundColor = useTheme().colours.accent;
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor }]}>
      <Text variant="tiny" isConfined colour="onAccent" style={{ fontWeight: "700" }}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    borderRadius: 16,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  corner: { position: "absolute", top: -2, right: -2 },
  count: {
    minWidth: 18,
    borderRadius: 12,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: "center",
  },
});
