import type { Appearance } from "@stomp/contract/account/schemas";
import { StyleSheet } from "react-native";
import { useAthleteName } from "../../i18n/athleteName";
import { useTexts } from "../../i18n/wording";
import { Avatar } from "../../ui/Avatar";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { CARD_RADIUS, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { messageTexts } from "./texts";

const LOOKS = {
  received: { ground: "card", text: "text", note: "muted" },
  own: { ground: "accent", text: "onAccent", note: "onAccent" },
  refused: { ground: "card", text: "text", note: "danger" },
} as const;

type BubbleProps = {
  text: string;
  /** Its time, or why it has none yet. */
  note: string;
  look?: keyof typeof LOOKS;
  /** Shown where several athletes write. */
  sender?: Appearance;
  onPress(): void;
};

export function Bubble({ text, note, look = "received", sender, onPress }: BubbleProps) {
  const t = useTexts(messageTexts);
  const nameOf = useAthleteName();
  const colours = LOOKS[look];
  const backgroundColor = useTheme().colours[colours.ground];
  const isReceived = look === "received";
  return (
    <Row
      gap={8}
      align="flex-end"
      justify={isReceived ? "flex-start" : "flex-end"}
      style={styles.row}
    >
      {sender && <Avatar athlete={sender} size={32} />}
      <Touchable
        accessibilityHint={t("options")}
        onPress={onPress}
        onLongPress={onPress}
        style={[styles.bubble, isReceived ? styles.received : styles.own, { backgroundColor }]}
      >
        {sender && (
          <Text variant="label" colour="accent" numberOfLines={1}>
            {nameOf(sender)}
          </Text>
        )}
        <Text colour={colours.text}>{text}</Text>
        <Text variant="tiny" colour={colours.note} style={styles.note}>
          {note}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  bubble: { maxWidth: "80%", borderRadius: CARD_RADIUS, paddingHorizontal: 12, paddingVertical: 8 },
  received: { borderBottomLeftRadius: 4 },
  own: { borderBottomRightRadius: 4 },
  note: { alignSelf: "flex-end" },
});
