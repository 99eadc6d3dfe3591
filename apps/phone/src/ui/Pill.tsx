import { use } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconSource } from "./Icon";
import { IsOverMapContext, useMapShadow, useRaisedColour } from "./surface";
import { Text } from "./Text";
import { useTheme, type ColourName } from "./theme";
import { Touchable } from "./Touchable";

type PillProps = {
  label: string;
  icon?: IconSource;
  iconColour?: ColourName;
  trailingIcon?: IconSource;
  /** Filled with the accent. */
  isStrong?: boolean;
  /** For a pill that is one of several choices. A selected one is strong. */
  isSelected?: boolean;
  isSmall?: boolean;
  /** For screen readers, where the label alone says too little. */
  spokenLabel?: string;
  onPress?(): void;
};

/** A status, a filter or a small action. */
export function Pill({
  label,
  icon,
  iconColour,
  trailingIcon,
  isSelected,
  isStrong = isSelected,
  isSmall,
  spokenLabel,
  onPress,
}: PillProps) {
  const { colours } = useTheme();
  const raised = useRaisedColour();
  const boxShadow = useMapShadow();
  const isOverMap = use(IsOverMapContext);
  const content = isStrong ? "onAccent" : "text";
  const pill = (
    <View
      style={[
        styles.pill,
        isSmall && styles.small,
        { backgroundColor: isStrong ? colours.accent : raised, boxShadow },
      ]}
    >
      {icon && (
        <Icon icon={icon} size={isSmall ? 13 : 16} colour={isStrong ? content : iconColour} />
      )}
      <Text variant="label" colour={content} isConfined={isOverMap} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} colour={content} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: 99,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  // At large fonts a pill fills its target, and wrapped rows of them would touch.
  target: { paddingVertical: 3 },
  small: { gap: 4, paddingHorizontal: 8, paddingVertical: 2 },
});
