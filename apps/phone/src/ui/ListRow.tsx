import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";
import { Icon, type IconSource } from "./Icon";
import { Column, Row } from "./layout";
import { FittedText, Text, useRoomFor } from "./Text";
import { useTheme, type ColourName } from "./theme";
import { Touchable } from "./Touchable";

type ListRowProps = {
  title: string;
  detail?: string;
  icon?: IconSource;
  iconColour?: ColourName;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** The present setting or figure, at the row's end or, without room there, under the title. */
  value?: string;
  /** In place of the chevron. On a row that can be pressed it must not be a control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Tells screen readers of a choice that the row marks with an icon. */
  isSelected?: boolean;
  onPress?(): void;
};

/** One line of a flush card or of a list. */
export function ListRow({
  title,
  detail,
  icon,
  iconColour,
  leading,
  value,
  trailing,
  isDestructive,
  isSelected,
  onPress,
}: ListRowProps) {
  const colour = isDestructive ? "danger" : "text";
  const room = useRoomFor(detail ? `${title} ${detail}` : title, "strong");
  const hasChevron = onPress && !isDestructive && trailing === undefined;
  const content = (
    <>
      {leading ??
        (icon && (
          <Icon icon={icon} size={22} colour={iconColour ?? (isDestructive ? "danger" : "muted")} />
        ))}
      <Row fills wraps style={{ rowGap: 2 }}>
        <Column gap={0} style={room}>
          <FittedText variant="strong" colour={colour}>
            {title}
          </FittedText>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </Column>
        {value ? <Text colour="muted">{value}</Text> : null}
        {trailing}
      </Row>
      {hasChevron && <Icon icon={ChevronRight} colour="muted" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

type SwitchRowProps = Pick<ListRowProps, "title" | "detail" | "icon"> & {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row takes the press, since a switch alone is smaller than a thumb. */
export function SwitchRow({ isOn, isDisabled, onChange, ...row }: SwitchRowProps) {
  const { colours } = useTheme();
  return (
    <Row gap={0} style={styles.switchRow}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={styles.switchText}
      >
        <ListRow {...row} />
      </Pressable>
      <Switch
        hitSlop={16}
        aria-label={row.title}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ true: colours.accent, false: colours.grey }}
        thumbColor="white"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  switchRow: { paddingRight: 16 },
  switchText: { flex: 1 },
});
