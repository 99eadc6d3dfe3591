import type { Conquest } from "@stomp/contract/routes/schemas";
import { StyleSheet } from "react-native";
import { useFormat, useTexts } from "../../i18n/wording";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { conquestTexts } from "./conquestTexts";
import { routeTexts } from "./texts";

type ConquestChoiceProps = { conquest: Conquest; isChosen: boolean; onPress(): void };

export function ConquestChoice({ conquest, isChosen, onPress }: ConquestChoiceProps) {
  const t = useTexts(conquestTexts);
  const routeText = useTexts(routeTexts);
  const format = useFormat();
  const { colours } = useTheme();
  const name = useConquestName(conquest);
  const { capturedKeys, savedKeys, distanceM, awayM, xp } = conquest;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, { borderColor: isChosen ? colours.accent : "transparent" }]}
    >
      <Row>
        <Column gap={2} fills>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Row gap={8} wraps style={{ rowGap: 0 }}>
            {capturedKeys.length > 0 && (
              <Text variant="label" colour="accent">
                {t("capture", { cells: capturedKeys.length })}
              </Text>
            )}
            {savedKeys.length > 0 && (
              <Text variant="label" colour="orange">
                {t("save", { cells: savedKeys.length })}
              </Text>
            )}
          </Row>
        </Column>
        <Column gap={0} align="flex-end">
          <Text variant="numberSmall">{`+${format.number(xp)} XP`}</Text>
          <Text variant="tiny">{`${format.roundDistance(distanceM)} · ${routeText("away", { distance: format.roundDistance(awayM) })}`}</Text>
        </Column>
      </Row>
    </Touchable>
  );
}

function useConquestName({ source }: Conquest): string {
  const t = useTexts(conquestTexts);
  const format = useFormat();
  return source.kind === "route"
    ? source.name
    : source.name || t("pastRoute", { day: format.day(source.day, "short") });
}

const styles = StyleSheet.create({
  choice: { borderWidth: 2, borderRadius: 14, paddingHorizontal: 12, paddingVertical: 8 },
});
