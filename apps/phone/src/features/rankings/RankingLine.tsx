import type { RankingRow } from "@stomp/contract/rankings/endpoints";
import { StyleSheet } from "react-native";
import { useAthleteName } from "../../i18n/athleteName";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { Avatar } from "../../ui/Avatar";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { useTheme, withOpacity, type ColourName } from "../../ui/theme";
import { useProfile } from "../account/profile";
import { rankingTexts } from "./texts";

const PODIUM_COLOURS: ColourName[] = ["gold", "muted", "orange"];

export function RankingLine({ row: { place, xp, athlete, isMe } }: { row: RankingRow }) {
  const common = useTexts(commonTexts);
  const format = useFormat();
  const nameOf = useAthleteName();
  const highlight = { backgroundColor: withOpacity(useTheme().colours.accent, 0.12) };
  return (
    <Row accessible style={[styles.line, isMe && highlight]}>
      <Text variant="numberSmall" colour={PODIUM_COLOURS[place - 1]} style={styles.place}>
        {format.number(place)}
      </Text>
      <Avatar athlete={athlete} size={36} />
      <Column gap={0} fills>
        <Text variant="strong" numberOfLines={1}>
          {isMe ? common("you") : nameOf(athlete)}
        </Text>
        {isMe && <AnonymityNote />}
      </Column>
      <Row gap={6} align="baseline">
        <Text variant="numberSmall">{format.number(xp)}</Text>
        <Text variant="caption">XP</Text>
      </Row>
    </Row>
  );
}

function AnonymityNote() {
  const t = useTexts(rankingTexts);
  return useProfile()?.consents.rankingVisible ? null : (
    <Text variant="tiny">{t("shownAsAthlete")}</Text>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 16, paddingVertical: 10 },
  place: { minWidth: 24, flexShrink: 0 },
});
